import { findDurations } from '../step';
import { scaleAmounts } from './scaleAmount';
import { findStepAmounts } from './stepAmounts';
import { applyTextEdits, joinSegments } from './textEdits';
import type { TextEdit, TextSegment } from './types';

export function segmentStepText(
  text: string,
  ingredientTexts: string[],
  factor: number,
): TextSegment[] {
  const isTimeIndex = new Uint8Array(text.length);
  const durationEdits = findDurations(text).map(
    ({ startIndex, endIndex }): TextEdit => {
      isTimeIndex.fill(1, startIndex, endIndex);
      const phrase = text.slice(startIndex, endIndex);
      return { text: phrase, kind: 'duration', startIndex, endIndex };
    },
  );
  const amounts = findStepAmounts(text, ingredientTexts).filter(
    ({ amount, name }) =>
      !isTimeIndex
        .subarray(amount.startIndex, (name ?? amount).endIndex)
        .includes(1),
  );
  const amountEdits = scaleAmounts(text, amounts, factor);
  return applyTextEdits(text, [...durationEdits, ...amountEdits]);
}

export const scaleStepText = (
  text: string,
  ingredientTexts: string[],
  factor: number,
) => joinSegments(segmentStepText(text, ingredientTexts, factor));
