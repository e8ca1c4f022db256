import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../theme';
import { ToastOutlet } from '../feedback/ToastOutlet';
import { Footer } from './Footer';
import { ScrollPane } from './ScrollPane';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** False when the children scroll by themselves: a list, a SplitView or a ScrollPane. */
  scrolls?: boolean;
  /** The tab bar pads the bottom safe area. */
  hasTabBar?: boolean;
  /** The children pad the top safe area. */
  extendsUnderStatusBar?: boolean;
  /** The children are a SplitView, so the footer and toasts align with its left pane. */
  isSplit?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, the keyboard, scrolling and the position of toasts. */
export function Screen({
  header,
  footer,
  scrolls = true,
  hasTabBar,
  extendsUnderStatusBar,
  isSplit,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: extendsUnderStatusBar ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* The window is edge to edge, so Android does not resize it for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {scrolls ? <ScrollPane>{children}</ScrollPane> : children}
          <ToastOutlet isInPrimaryPane={isSplit} />
        </View>
        {footer ? <Footer isUnderPrimaryPane={isSplit}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
}));
