import type { Sentence } from '../grammar/classifySentences';
import {
  getText,
  hasWord,
  isPairAt,
  type Token,
} from '../grammar/tokenizeText';
import {
  MANNER_WORDS,
  OVERLAP_PHRASES,
  OVERLAP_WORDS,
  PROGRESS_VERBS,
} from '../words/cues';
import { HEADING_VERBS, STARTING_VERBS } from '../words/verbs';

/** True when `sentence` is work to do during the preceding step: "Meanwhile…", "…while the rice cooks". */
export function isOverlapSentence(
  tokens: readonly Token[],
  sentence: Sentence,
): boolean {
  const firstClause = sentence.clauses[0];
  const introductionEnd =
    firstClause && !firstClause.action ? firstClause.end : sentence.start;
  for (let index = sentence.start; index < sentence.end; index += 1) {
    const text = tokens[index]?.text ?? '';
    const isIntroduction = index < introductionEnd;
    if (
      OVERLAP_WORDS.has(text) ||
      (isIntroduction && isPairAt(tokens, index, OVERLAP_PHRASES))
    ) {
      return true;
    }
    const isWhile = text === 'while' || text === 'whilst';
    if (!isWhile && !(text === 'as' && index === sentence.start)) {
      continue;
    }
    const subjectRange = {
      start: index + 1,
      end: Math.min(isIntroduction ? introductionEnd : sentence.end, index + 7),
    };
    const next = getText(tokens, index + 1);
    if (
      hasWord(tokens, subjectRange, PROGRESS_VERBS) &&
      (isIntroduction || next === 'the')
    ) {
      // "Let it rest while the rice cooks" waits for what follows, not for the preceding step.
      return (
        isIntroduction ||
        !sentence.clauses.some(clause => clause.action?.isHandsOff)
      );
    }
    if (isWhile && isIntroduction && getText(tokens, index - 1) !== 'a') {
      return !hasWord(tokens, subjectRange, MANNER_WORDS);
    }
  }
  return false;
}

/** Only the step's opening counts; a later "meanwhile" refers to the step's own earlier work. */
export function startsWithOverlap(
  tokens: readonly Token[],
  sentences: readonly Sentence[],
): boolean {
  const opening =
    sentences.find(sentence =>
      sentence.clauses.some(clause => clause.action),
    ) ?? sentences[0];
  return opening !== undefined && isOverlapSentence(tokens, opening);
}

/**
 * True when the last sentence only announces overlapping work: "While it bakes, make the glaze."
 * `hasLeadTime` is true when the first sentence is timed from the end of the preceding step.
 */
export function endsWithOverlapHeading(
  tokens: readonly Token[],
  sentences: readonly Sentence[],
  hasLeadTime: boolean,
): boolean {
  const closing = sentences[sentences.length - 1];
  return (
    closing !== undefined &&
    closing.clauses.every(
      ({ action }) =>
        !action ||
        HEADING_VERBS.has(action.verb) ||
        STARTING_VERBS.has(action.verb),
    ) &&
    ((hasLeadTime && sentences.length === 1) ||
      isOverlapSentence(tokens, closing))
  );
}
