import type { DescribedLine } from './describeLines';
import { isChatText, startsWithAmount } from './lineKinds';
import type { Zone } from './types';
import { NUMBER_WORDS } from './vocabulary';

const AMOUNT_WORD = new RegExp(
  `^(?:an?|half|${NUMBER_WORDS.replaceAll(' ', '|')}) `,
  'i',
);

const weigh = (condition: boolean, weight: number) => (condition ? weight : 0);

/** How well `line` fits each zone. Only the differences between scores matter. */
export function scoreLine(line: DescribedLine): Record<Zone, number> {
  const { text, wordCount, isInstruction, isSentence } = line;
  const isNumbered = line.marker?.type === 'number';
  if (line.isSection) {
    // A section heading belongs with the lines below it.
    return { introduction: 0, ingredients: 0.2, steps: 0.2, closing: 0 };
  }
  const hasLeadingAmount =
    startsWithAmount(text) || (line.hasAmount && AMOUNT_WORD.test(text));
  const isAmountProminent = hasLeadingAmount || wordCount <= 6;
  const isChat = !isNumbered && isChatText(text);
  const isProse = wordCount > 8 && !hasLeadingAmount;
  const uncertainty = weigh(line.checkReason !== undefined, -0.5);
  return {
    introduction:
      uncertainty +
      weigh(isProse, 1) +
      weigh(isProse && isSentence && !isInstruction, 1.5),
    ingredients:
      weigh(hasLeadingAmount, 2) +
      weigh(line.hasAmount && isAmountProminent, line.hasUnit ? 2 : 1) +
      weigh(line.marker?.type === 'bullet', 1) +
      weigh(wordCount <= 4, 1) +
      weigh(wordCount <= 8, 0.5) +
      weigh(wordCount > 14, -1) +
      weigh(wordCount > 30, -2) +
      weigh(isSentence && wordCount > 4, -1) +
      weigh(isInstruction, isSentence ? -3 : -2) +
      weigh(isChat, -2),
    steps:
      weigh(isInstruction, 2.5) +
      weigh(isNumbered, 2) +
      weigh(line.hasDuration && !hasLeadingAmount, 1.5) +
      weigh(isSentence, 0.75) +
      weigh(isProse, 1) +
      weigh(hasLeadingAmount, -1.5) +
      weigh(isChat && !isInstruction, -1),
    closing: uncertainty + weigh(isChat && !isInstruction, 2),
  };
}
