import { StyleSheet } from 'react-native';

import { Row } from '../layout';
import { AppText, Icon } from '../ui';

interface TimeChangeProps {
  oldLabel: string;
  newLabel: string;
  isEmphasized?: boolean;
}

export function TimeChange({
  oldLabel,
  newLabel,
  isEmphasized,
}: TimeChangeProps) {
  return (
    <Row wraps>
      <AppText
        variant="detail"
        color="secondaryText"
        isTabular
        style={styles.oldTime}>
        {oldLabel}
      </AppText>
      <Icon name="arrow-right" size={14} color="secondaryText" />
      <AppText
        variant={isEmphasized ? 'heading' : 'body'}
        weight="semibold"
        color={isEmphasized ? 'primary' : 'text'}
        isTabular>
        {newLabel}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  oldTime: { textDecorationLine: 'line-through' },
});
