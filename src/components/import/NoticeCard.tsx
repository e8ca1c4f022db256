import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Column, EqualColumns, Row } from '../layout';
import { AppText, Card, IconCircle, type IconName, type Tone } from '../ui';

interface NoticeCardProps {
  icon: IconName;
  tone?: Tone;
  /** Announced to a screen reader when it appears. */
  message: string;
  detail?: string;
  /** Buttons. */
  children: ReactNode;
}

export function NoticeCard({
  icon,
  tone,
  message,
  detail,
  children,
}: NoticeCardProps) {
  const { isStacked } = useWindowLayout();
  useAnnouncement(message);
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          {!isStacked && <IconCircle name={icon} tone={tone} />}
          <Column gap="none" fills>
            <AppText weight="medium">{message}</AppText>
            {detail ? (
              <AppText variant="detail" color="secondaryText" numberOfLines={2}>
                {detail}
              </AppText>
            ) : null}
          </Column>
        </Row>
        <EqualColumns>{children}</EqualColumns>
      </Column>
    </Card>
  );
}
