import { SMALL_NUMBER_ALTERNATION } from '../../text/numberWords';
import type { DescribedLine } from './describeLines';
import { startsWithAmount } from './lineKinds';
import type { Zone } from './types';

const AMOUNT_WORD = new RegExp(
  `^(?:an?|half|${SMALL_NUMBER_ALTERNATION}) `,
  'i',
);

/** With a time, these make a card's last step: "350° 10 min", "9x13 pan, 25 min". */
const OVEN_OR_PAN =
  /^(?:\d{3} ?(?:[°º]|deg|[fc]\b)|\d{1,2}"? ?[x×] ?\d{1,2}\b)/i;

const applyWeight = (condition: boolean, weight: number) =>
  condition ? weight : 0;

/** How well `line` fits each zone. Only the differences between scores matter. */
export function scoreLine(line: DescribedLine): Record<Zone, number> {
  const { text, wordCount, isInstruction, isSentence, isChat } = line;
  const isNumbered = line.marker?.type === 'number';
  if (line.isSection) {
    // A section heading belongs with the lines below it.
    return { introduction: 0, ingredients: 0.2, steps: 0.2, closing: 0 };
  }
  const isBakingShorthand = line.hasDuration && OVEN_OR_PAN.test(text);
  const hasLeadingAmount =
    !isBakingShorthand &&
    (startsWithAmount(text) || (line.hasAmount && AMOUNT_WORD.test(text)));
  const isAmountProminent = hasLeadingAmount || wordCount <= 6;
  const isProse = wordCount > 8 && !hasLeadingAmount;
  const uncertainty = applyWeight(line.checkReason !== undefined, -0.5);
  return {
    introduction:
      uncertainty +
      applyWeight(isProse, 1) +
      applyWeight(isProse && isSentence && !isInstruction, 1.5),
    ingredients:
      applyWeight(hasLeadingAmount, 2) +
      applyWeight(line.hasAmount && isAmountProminent, line.hasUnit ? 2 : 1) +
      applyWeight(line.marker?.type === 'bullet', 1) +
      applyWeight(wordCount <= 4, 1) +
      applyWeight(wordCount <= 8, 0.5) +
      applyWeight(wordCount > 14, -1) +
      applyWeight(wordCount > 30, -2) +
      applyWeight(isSentence && wordCount > 4, -1) +
      applyWeight(isInstruction, isSentence ? -3 : -2) +
      applyWeight(isChat, line.hasAmount ? -2 : -3),
    steps:
      applyWeight(isInstruction, 2.5) +
      applyWeight(isNumbered, 2) +
      applyWeight(line.hasDuration && !hasLeadingAmount, 1.5) +
      applyWeight(isSentence, 0.75) +
      applyWeight(isProse, 1) +
      applyWeight(hasLeadingAmount, -1.5) +
      applyWeight(isChat && !isInstruction, -1),
    closing: uncertainty + applyWeight(isChat && !isInstruction, 2),
  };
}
