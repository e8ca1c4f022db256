import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column, Row } from '../layout';
import { AppText, IconCircle } from '../ui';

const TIPS = [
  {
    icon: 'web',
    title: 'Recipe pages',
    description: 'Just the ingredients, directions and photo.',
  },
  {
    icon: 'play-circle-outline',
    title: 'YouTube, TikTok and Instagram',
    description:
      'When the recipe is in the description or caption. Support varies by post.',
  },
] as const;

export function LinkTips() {
  return (
    <Column gap="md" style={styles.tips}>
      {TIPS.map(({ icon, title, description }) => (
        <Row key={icon} gap="md" align="flex-start">
          <IconCircle name={icon} />
          <Column gap="none" fills>
            <AppText weight="medium">{title}</AppText>
            <AppText variant="detail" color="secondaryText">
              {description}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ tips: { marginTop: spacing.sm } });
