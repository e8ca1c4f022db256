import { parseIngredient } from '../../amount';
import { isInstructionText } from '../../step';
import { countWords, endsSentence } from './cleanText';
import { readPartHeading, type PartHeading } from './headings';
import { isNoteText, startsWithAmount } from './lineKinds';
import { isYieldStatement } from './parseServings';
import type { TextLine } from './types';

const MAX_INGREDIENT_LENGTH = 200;

export interface DescribedLine extends TextLine {
  kind: 'content' | 'yield' | 'note';
  heading: PartHeading | null;
  wordCount: number;
  hasAmount: boolean;
  /** The amount has a unit, as in "2 cups" and unlike "2 eggs". */
  hasUnit: boolean;
  isInstruction: boolean;
  isSentence: boolean;
}

function getKind({ text, marker }: TextLine): DescribedLine['kind'] {
  if (marker?.type === 'number') {
    return 'content';
  }
  if (isYieldStatement(text)) {
    return 'yield';
  }
  return isNoteText(text) ? 'note' : 'content';
}

export function describeLine(line: TextLine): DescribedLine {
  const { text, marker } = line;
  const isInstruction = !startsWithAmount(text) && isInstructionText(text);
  const amount =
    isInstruction || text.length > MAX_INGREDIENT_LENGTH
      ? null
      : parseIngredient(text);
  const hasUnit = Boolean(amount?.unit);
  return {
    ...line,
    kind: getKind(line),
    heading: marker?.type === 'number' ? null : readPartHeading(text),
    wordCount: countWords(text),
    hasAmount: hasUnit || Boolean(amount?.quantity) || startsWithAmount(text),
    hasUnit,
    isInstruction,
    isSentence: endsSentence(text),
  };
}
