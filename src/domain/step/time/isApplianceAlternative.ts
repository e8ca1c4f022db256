import type { Sentence } from '../grammar/classifySentences';
import { getText, hasWord, type Token } from '../grammar/tokenizeText';
import {
  AIR_FRYER_WORDS,
  APPLIANCE_OPENERS,
  COOKER_WORDS,
  NON_OBJECT_WORDS,
} from '../words/sentences';
import { MINUTE_SEC } from '../words/times';
import type { StatedTime } from './findSentenceTimes';

/** A shorter time on the stove browns or parboils the food before the appliance cooks it. */
const MIN_MAIN_COOKING_SEC = 15 * MINUTE_SEC;

/**
 * True when `sentence`, whose first time is `time`, does the cooking of `lastTime` in another
 * appliance: "Simmer 1 hour. In a pressure cooker, cook for 20 minutes."
 */
export function isApplianceAlternative(
  tokens: readonly Token[],
  { firstWord, clauses }: Sentence,
  time: StatedTime,
  lastTime: StatedTime,
): boolean {
  const [introduction, firstAction] = clauses;
  if (!introduction || !APPLIANCE_OPENERS.has(firstWord)) {
    return false;
  }
  const { objectStart } = time.clause;
  const namesNewWork =
    time.clause !== introduction &&
    (time.clause !== firstAction ||
      !(
        tokens[objectStart]?.type === 'number' ||
        NON_OBJECT_WORDS.has(getText(tokens, objectStart))
      ));
  const category = lastTime.clause.action?.category;
  const replacesStove =
    category === 'stove' && lastTime.durationSec >= MIN_MAIN_COOKING_SEC;
  return (
    !namesNewWork &&
    (hasWord(tokens, introduction, COOKER_WORDS)
      ? replacesStove || category === 'oven'
      : hasWord(tokens, introduction, AIR_FRYER_WORDS) && category === 'oven')
  );
}
