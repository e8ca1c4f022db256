import type { ReactNode } from 'react';

import { AppText } from '../ui';
import { Row } from './Flex';

interface SectionTitleProps {
  title: string;
  /** A control or note at the right edge. */
  children?: ReactNode;
}

export function SectionTitle({ title, children }: SectionTitleProps) {
  return (
    <Row isSpread wraps>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}
