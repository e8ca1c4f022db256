import { parseIngredient } from '../../amount';
import { isInstructionText } from '../../step';
import { countWords, endsSentence } from './cleanText';
import { readPartHeading } from './headings';
import { isFigureLabel, startsWithAmount } from './lineKinds';
import { mergeLines } from './mergeLines';
import { isYieldStatement } from './parseServings';
import type { TextLine } from './types';

const MAX_FRAGMENT_LENGTH = 20;

function isAmountOnly(text: string): boolean {
  return startsWithAmount(text) && !/\p{L}/u.test(parseIngredient(text).name);
}

function joinFragment(fragment: TextLine, line: TextLine): TextLine | null {
  if (fragment.text.length > MAX_FRAGMENT_LENGTH || line.marker) {
    return null;
  }
  if (startsWithAmount(line.text)) {
    const isLabel =
      isFigureLabel(fragment.text) ||
      (!isYieldStatement(fragment.text) &&
        isYieldStatement(`${fragment.text} 1`));
    return isLabel ? mergeLines(fragment, line) : null;
  }
  if (!isAmountOnly(fragment.text) || readPartHeading(line.text)) {
    return null;
  }
  const isStepNumber =
    /^\d{1,2}$/.test(fragment.text) &&
    (isInstructionText(line.text) || endsSentence(line.text)) &&
    countWords(line.text) > 1;
  return isStepNumber
    ? {
        ...line,
        marker: { type: 'number', style: '0', number: Number(fragment.text) },
      }
    : mergeLines(fragment, line);
}

/** Joins an amount, a step number or a label that stands alone to the line below it. */
export function joinFragments(lines: readonly TextLine[]): TextLine[] {
  const joinedLines: TextLine[] = [];
  for (const line of lines) {
    const fragment = joinedLines.at(-1);
    const joinedLine = fragment && joinFragment(fragment, line);
    if (joinedLine) {
      joinedLines.pop();
    }
    joinedLines.push(joinedLine ?? line);
  }
  return joinedLines;
}
