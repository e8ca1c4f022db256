import type { ReactNode } from 'react';

import { Row } from '../layout/Flex';
import { AppText } from '../ui';

interface LabeledControlProps {
  label: string;
  children: ReactNode;
}

/** A label on the left and a control, such as a Stepper, on the right. */
export function LabeledControl({ label, children }: LabeledControlProps) {
  return (
    <Row isSpread wraps>
      <AppText weight="medium">{label}</AppText>
      {children}
    </Row>
  );
}
