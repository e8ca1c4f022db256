import { removeEmoji } from './cleanText';
import { collectEntries } from './collectEntries';
import { describeLine, type DescribedLine } from './describeLine';
import { findTitleLine } from './findTitleLine';
import { groupLines, type LineGroup } from './groupLines';
import { joinFragments, joinWrappedLines } from './joinLines';
import { isYieldStatement, parseServings } from './parseServings';
import { readLines } from './readLines';
import { splitInlineLists } from './splitInlineLists';
import { splitSentences } from './splitMethod';
import type { DraftSource, SourceLine } from './types';

export interface RecipeReading {
  source: DraftSource;
  lines: DescribedLine[];
  groups: LineGroup[];
}

function formatNotes(lines: readonly DescribedLine[]): string {
  return lines
    .map(line => (line.followsBlankLine ? '\n' : '') + line.text)
    .join('\n');
}

/** The yield is a line of its own, or the end of a title or heading: "Ingredients (serves 4)". */
function findYield(lines: readonly DescribedLine[], title: string) {
  const yieldLines = lines.filter(line => line.kind === 'yield');
  const line =
    yieldLines.find(({ text }) => parseServings(text) !== null) ??
    yieldLines[0];
  const qualifiers = [
    /\([^()]*\)$/.exec(title)?.[0] ?? '',
    ...lines.map(({ heading }) => heading?.qualifier ?? ''),
  ];
  const qualifier = qualifiers.find(
    text => isYieldStatement(text) || /^\(?for \d+\)?$/i.test(text),
  );
  return { line, text: line?.text ?? qualifier };
}

/** Sorts every line into a field of the recipe. A line that fits no other field goes to the notes. */
export function readRecipeLines(
  sourceLines: readonly SourceLine[],
): RecipeReading {
  const textLines = readLines(splitInlineLists(sourceLines));
  const lines = joinFragments(joinWrappedLines(textLines)).map(describeLine);
  const titleLine = findTitleLine(lines);
  const titleIndex = titleLine ? lines.indexOf(titleLine) : -1;
  const groups = groupLines(lines.slice(titleIndex + 1));
  const [ingredients = [], steps = []] = ['ingredients', 'steps'].map(zone =>
    groups.filter(group => group.zone === zone).map(collectEntries),
  );
  const titleText = removeEmoji(titleLine?.text ?? '');
  const isProseTitle =
    titleLine?.isSentence ||
    (titleLine?.wordCount !== undefined && titleLine.wordCount > 15);
  const title = (isProseTitle && splitSentences(titleText)[0]) || titleText;
  const recipeYield = findYield(lines, title);
  const usedLines = new Set([
    title === titleText ? titleLine : null,
    recipeYield.line,
    ...[...ingredients, ...steps].flatMap(list => list.usedLines),
  ]);
  const isStructural = ({ heading, text }: DescribedLine) =>
    heading !== null &&
    (heading.part === 'notes'
      ? /^notes?\W*$/i.test(text)
      : heading.qualifier === '' || heading.qualifier === recipeYield.text);
  return {
    source: {
      title: title.replace(/ ?:$/, ''),
      yieldText: recipeYield.text,
      ingredients: ingredients.flatMap(list => list.entries),
      steps: steps.flatMap(list => list.entries),
      notes: formatNotes(
        lines.filter(line => !usedLines.has(line) && !isStructural(line)),
      ),
    },
    lines,
    groups,
  };
}
