import { useRef, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDragToClose } from '../../hooks/useDragToClose';
import { useDismissOnStepRequest } from '../../hooks/useOpenStepRequest';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import type { SheetController } from '../../hooks/useSheet';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStylesHook, radii, spacing } from '../../theme';
import { RingingAlarms } from '../cooking/RingingAlarms';
import { IconButton } from '../forms';
import { AppText } from '../ui';

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Gives the sheet its full height and leaves scrolling to the children. */
  holdsList?: boolean;
  /** Replaces closing by the close button, the backdrop, a drag or Back. */
  onDismiss?: () => void;
  children?: ReactNode;
}

const MAX_SHEET_WIDTH = 560;

export function Sheet({
  controller,
  title,
  footer,
  holdsList,
  onDismiss = () => controller.close(),
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height, fold } = useWindowLayout();
  const reducesMotion = useReducedMotion();
  const { gesture, translateY } = useDragToClose(onDismiss);
  useDismissOnStepRequest(onDismiss);
  const scrollRef = useRef<ScrollView>(null);
  const handleScroll = useRevealFocusedInput(scrollRef);
  // On a foldable the sheet stays on the right of the fold.
  const marginLeft = fold ? fold.left + fold.width : 0;
  // `onModalHide` precedes the dismissal of the iOS view controller; `onDismiss` follows it.
  const hiddenHandler =
    Platform.OS === 'ios'
      ? { onDismiss: controller.handleHidden }
      : { onModalHide: controller.handleHidden };

  return (
    <Modal
      aria-label={title}
      isVisible={controller.isVisible}
      animationIn={reducesMotion ? 'fadeIn' : 'slideInUp'}
      animationOut={reducesMotion ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={240}
      animationOutTiming={160}
      backdropTransitionOutTiming={160}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      statusBarTranslucent
      // The library's backdrop is an unlabelled element that a screen reader focuses first.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onDismiss}
      {...hiddenHandler}
      style={[styles.modal, { marginLeft }]}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents={controller.isVisible ? 'box-none' : 'none'}
        style={[styles.frame, { paddingTop: insets.top + spacing.md }]}>
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            holdsList && styles.fill,
            { paddingBottom: insets.bottom + 12, transform: [{ translateY }] },
          ]}>
          {/* A modal is a separate native root, which needs its own gesture root. */}
          <GestureHandlerRootView style={styles.header}>
            <GestureDetector gesture={gesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <AppText
                    role="heading"
                    variant="heading"
                    maxFontSizeMultiplier={1.5}
                    fills>
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    accessibilityLabel="Close"
                    onPress={onDismiss}
                  />
                </View>
              </View>
            </GestureDetector>
          </GestureHandlerRootView>
          {holdsList ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              onScroll={handleScroll}
              scrollEventThrottle={32}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A full-height sheet would otherwise hide a ringing timer. */}
      {holdsList && <RingingAlarms onOpen={onDismiss} />}
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  content: {
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: 12 },
}));
