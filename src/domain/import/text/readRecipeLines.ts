import { EMOJI_PATTERN, removeEmoji } from './cleanText';
import { collectEntries } from './collectEntries';
import { describeLines, type DescribedLine } from './describeLines';
import { findImpliedTitle } from './findImpliedTitle';
import { findTitleLine } from './findTitleLine';
import { groupLines, type LineGroup } from './groupLines';
import { joinFragments } from './joinFragments';
import { joinWrappedLines } from './joinWrappedLines';
import { findYield } from './findYield';
import { labelLaterRecipes } from './labelLaterRecipes';
import { readLines } from './readLines';
import { splitInlineLists } from './splitInlineLists';
import { splitSentences } from './splitMethod';
import type { DraftSource, SourceLine } from './types';

const MAX_TITLE_WORD_COUNT = 8;
const TITLE_END = new RegExp(EMOJI_PATTERN, 'u');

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

/** A caption's first line runs on after the dish's name; the name ends at an emoji or a period. */
function readTitle({ text, wordCount }: DescribedLine): string {
  const [phrase = text] = text.split(TITLE_END, 1);
  const title =
    wordCount > MAX_TITLE_WORD_COUNT ? splitSentences(phrase)[0] : text;
  return removeEmoji(title ?? text);
}

/** Sorts every line into a field of the recipe. A line that fits no other field goes to the notes. */
export function readRecipeLines(
  sourceLines: readonly SourceLine[],
): RecipeReading {
  const textLines = readLines(splitInlineLists(sourceLines));
  const lines = labelLaterRecipes(
    describeLines(joinFragments(joinWrappedLines(textLines))),
  );
  const titleLine = findTitleLine(lines);
  const titleIndex = titleLine ? lines.indexOf(titleLine) : -1;
  const groups = groupLines(lines.slice(titleIndex + 1));
  const [ingredients = [], steps = []] = ['ingredients', 'steps'].map(zone =>
    groups.filter(group => group.zone === zone).map(collectEntries),
  );
  const title = titleLine ? readTitle(titleLine) : findImpliedTitle(lines);
  const recipeYield = findYield(lines);
  const usedLines = new Set([
    title === removeEmoji(titleLine?.text ?? '') ? titleLine : null,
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
