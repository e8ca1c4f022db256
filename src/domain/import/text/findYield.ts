import type { DescribedLine } from './describeLines';
import { isYieldStatement, parseServings } from './parseServings';
import { splitSentences } from './splitMethod';

const ENDING_LENGTH = 60;

/** The yield is a line of its own, or ends another: "Ingredients (for 4)", "Cool. Serves 4." */
export function findYield(lines: readonly DescribedLine[]): {
  line?: DescribedLine;
  text?: string;
} {
  const yieldLines = lines.filter(line => line.kind === 'yield');
  const line =
    yieldLines.find(({ text }) => parseServings(text) !== null) ??
    yieldLines[0];
  if (line) {
    return { line, text: line.text };
  }
  const qualifier = lines
    .map(({ heading }) => heading?.qualifier ?? '')
    .find(text => /^\(?for \d+\)?$/i.test(text) || isYieldStatement(text));
  const ending = lines
    .filter(({ hasUnit }) => !hasUnit)
    .map(({ text }) => text.slice(-ENDING_LENGTH))
    .map(
      text =>
        /\([^()]*\)$/.exec(text)?.[0] ?? splitSentences(text).at(-1) ?? '',
    )
    .find(isYieldStatement);
  return { text: qualifier ?? ending };
}
