import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing, useTheme } from '../../theme';
import { AppButton } from '../forms';
import { Row } from '../layout/Flex';
import { AppText, Icon, TONE_COLORS, type IconName, type Tone } from '../ui';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  /** Bold text before the message. */
  title?: string;
  message?: string;
  /** Announces the text to a screen reader when it appears. */
  isAlert?: boolean;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

const MAX_INLINE_LABEL_LENGTH = 10;

/** A notice within a screen. */
export function Banner({
  icon,
  tone = 'warning',
  title,
  message,
  isAlert,
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const { isStacked } = useWindowLayout();
  const { foreground, background } = TONE_COLORS[tone];
  const button = action && <AppButton variant="outline" {...action} />;
  const isButtonInline =
    !isStacked && (action?.label.length ?? 0) <= MAX_INLINE_LABEL_LENGTH;

  useAnnouncement(isAlert ? [title, message].join(' ').trim() : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row>
        {!isStacked && <Icon name={icon} color={foreground} />}
        <AppText variant="detail" fills>
          {title ? (
            <AppText variant="inherit" weight="semibold">
              {message ? `${title} ` : title}
            </AppText>
          ) : null}
          {message}
        </AppText>
        {isButtonInline && button}
      </Row>
      {!isButtonInline && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: 12, borderRadius: radii.tile },
});
