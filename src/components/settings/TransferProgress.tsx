import { Column, Row } from '../layout';
import { AppText, ProgressBar } from '../ui';

interface TransferProgressProps {
  label: string;
  fraction: number;
}

export function TransferProgress({ label, fraction }: TransferProgressProps) {
  return (
    <Column>
      <Row isSpread>
        <AppText variant="detail" weight="semibold">
          {label}
        </AppText>
        <AppText variant="detail" color="secondaryText" isTabular>
          {Math.round(fraction * 100)}%
        </AppText>
      </Row>
      <ProgressBar accessibilityLabel={label} fraction={fraction} />
    </Column>
  );
}
