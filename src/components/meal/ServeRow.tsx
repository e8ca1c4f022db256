import { StyleSheet } from 'react-native';

import type { Timestamp } from '../../domain/time';
import { useDateFormats } from '../../hooks/useDateFormats';
import { Row } from '../layout';
import { AppText, IconCircle } from '../ui';

interface ServeRowProps {
  serveTime: Timestamp;
}

/** The last row of a timeline. */
export function ServeRow({ serveTime }: ServeRowProps) {
  const { formatTime } = useDateFormats();
  return (
    <Row accessible style={styles.row}>
      <IconCircle name="silverware-fork-knife" />
      <AppText weight="semibold" isTabular>
        Serve at {formatTime(serveTime)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 12, paddingTop: 12 } });
