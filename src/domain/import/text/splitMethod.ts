import { isInstructionText } from '../../step';
import { ABBREVIATIONS, STEP_LABELS } from './vocabulary';

const INLINE_NUMBER = new RegExp(
  `(^|[.!:]|[^\\d(–-] )((?:${STEP_LABELS}) ?(\\d{1,2}) ?[.:)-]? |(\\d{1,2})(?:[.)]|\\uFE0F?\\u20E3) ?)(?=\\p{L})`,
  'giu',
);
const SENTENCE_END = /[.!?] (?=\p{Lu})|。/gu;
/** For a message typed without capitals. */
const LOWER_CASE_SENTENCE_END = /[.!?] (?=\p{Ll})|。/gu;
const ABBREVIATION = new RegExp(`(?:^|[ \\d(])(?:${ABBREVIATIONS})$`, 'i');
const ABBREVIATION_WINDOW_LENGTH = 8;

function splitAtIndexes(text: string, indexes: readonly number[]): string[] {
  return [0, ...indexes]
    .map((startIndex, index) => text.slice(startIndex, indexes[index]).trim())
    .filter(Boolean);
}

/** Splits "1. Mix. 2. Bake." before each number. Only a run that counts up from 1 is numbering. */
export function splitNumberedText(text: string): string[] {
  if (!text.includes('1') || !text.includes('2')) {
    return [text];
  }
  const indexes: number[] = [];
  for (const match of text.matchAll(INLINE_NUMBER)) {
    const startIndex = match.index + (match[1]?.length ?? 0);
    const isReference = /\b(?:in|from|to|see|repeat)(?: step)? $/i.test(
      text.slice(Math.max(0, startIndex - 12), startIndex),
    );
    if (Number(match[3] ?? match[4]) === indexes.length + 1 && !isReference) {
      indexes.push(startIndex);
    }
  }
  return indexes.length > 1 ? splitAtIndexes(text, indexes) : [text];
}

export function splitSentences(text: string): string[] {
  const pattern = /\p{Lu}/u.test(text) ? SENTENCE_END : LOWER_CASE_SENTENCE_END;
  const indexes = [...text.matchAll(pattern)]
    .filter(
      ({ index }) =>
        !ABBREVIATION.test(
          text.slice(Math.max(0, index - ABBREVIATION_WINDOW_LENGTH), index),
        ),
    )
    .map(({ index }) => index + 1);
  return splitAtIndexes(text, indexes);
}

/** One step per instruction. A remark or a parenthesis stays with the sentence before it. */
export function splitParagraph(text: string): string[] {
  const sentences = splitSentences(text);
  const instructionFlags = sentences.map(isInstructionText);
  // Without any known verb the text is in another language: every sentence is a step.
  const hasInstruction = instructionFlags.includes(true);
  const steps: string[][] = [];
  let isInParentheses = false;
  sentences.forEach((sentence, index) => {
    const isRemark = hasInstruction && !instructionFlags[index];
    const previousStep = steps.at(-1);
    if (previousStep && (isRemark || isInParentheses)) {
      previousStep.push(sentence);
    } else {
      steps.push([sentence]);
    }
    if (/[()]/.test(sentence)) {
      isInParentheses = sentence.lastIndexOf('(') > sentence.lastIndexOf(')');
    }
  });
  return steps.map(step => step.join(' '));
}
