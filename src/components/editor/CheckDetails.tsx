import { hasTextCheck } from '../../domain/recipe/confirmLine';
import type { Line, LineReference } from '../../domain/recipe/lines';
import type { CheckReason } from '../../domain/recipe/types';
import { AppButton } from '../forms';
import { Column, EqualColumns, Row } from '../layout';
import { AppText, Badge } from '../ui';
import { useEditorContext } from './editorContext';
import { SourceCrop } from './SourceCrop';

interface CheckDetailsProps {
  line: Line;
  reference: LineReference;
  onConfirm: () => void;
}

const REASON_TEXTS: Record<CheckReason, string> = {
  lowConfidence: 'This line was hard to read.',
  suspectAmount: 'The amount may be misread.',
  unrecognizedLine: 'This may not belong here.',
  advancePrep: 'This takes overnight or longer.',
  perWeightTime: 'The time depends on the weight.',
};

/** Why a line is a Check. A time Check is resolved by choosing a time, so it has no Confirm. */
export function CheckDetails({
  line,
  reference,
  onConfirm,
}: CheckDetailsProps) {
  const { openSheet, sourceImages } = useEditorContext();
  const region = line.sourceRegion;
  const image = region && sourceImages[region.imageIndex];
  return (
    <Column>
      <Row wraps>
        <Badge label="Check" tone="warning" isSolid />
        <AppText variant="detail" color="warning">
          {REASON_TEXTS[line.checkReason ?? 'lowConfidence']}
        </AppText>
      </Row>
      {image && (
        <SourceCrop
          image={image}
          region={region}
          onPress={() =>
            openSheet({ type: 'sourceImage', imageIndex: region.imageIndex })
          }
        />
      )}
      {hasTextCheck(line) && (
        <EqualColumns>
          <AppButton
            variant="outline"
            label="Edit"
            accessibilityLabel={`Edit, ${line.text}`}
            onPress={() =>
              openSheet({ type: 'line', reference, focusesText: true })
            }
          />
          <AppButton
            variant="outline"
            label="Confirm"
            accessibilityLabel={`Confirm, ${line.text}`}
            onPress={onConfirm}
          />
        </EqualColumns>
      )}
    </Column>
  );
}
