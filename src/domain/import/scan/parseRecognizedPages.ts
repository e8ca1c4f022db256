import { MAX_RECIPE_LINE_COUNT } from '../../limits';
import type { RecipeDraft, RecipeLine } from '../../recipe/types';
import { isInstructionText } from '../../step';
import type { RecognizedPage } from '../recognition';
import { createDraft, parseSourceLines, type SourceLine } from '../text';
import { createPageLines } from './createPageLines';
import { getCheckReason } from './getCheckReason';
import { findMarginLines, removeStatusBar } from './margins';
import { mergePages } from './mergePages';
import { orderLines } from './orderLines';
import type { OrderedLine } from './types';

const MAX_INGREDIENT_LENGTH = 30;

function createSourceLine(line: OrderedLine): SourceLine {
  const { text, sourceRegion, isFullWidth } = line;
  return { text, sourceRegion, isFullWidth, checkReason: getCheckReason(line) };
}

/** Text with no clear structure becomes Check lines, which the cook can correct. */
function createUnstructuredDraft(lines: readonly OrderedLine[]): RecipeDraft {
  const entries = lines
    .slice(0, MAX_RECIPE_LINE_COUNT)
    .map(createSourceLine)
    .map(line => ({
      ...line,
      checkReason: line.checkReason ?? 'unrecognizedLine',
    }));
  const isIngredient = ({ text }: SourceLine) =>
    text.length <= MAX_INGREDIENT_LENGTH && !isInstructionText(text);
  return createDraft({
    ingredients: entries.filter(isIngredient),
    steps: entries.filter(entry => !isIngredient(entry)),
    notes: lines
      .slice(MAX_RECIPE_LINE_COUNT)
      .map(line => line.text)
      .join('\n'),
  });
}

function flagUnnamedIngredient(line: RecipeLine): RecipeLine {
  return line.checkFlag || /\p{L}{2}|\p{Lo}/u.test(line.text)
    ? line
    : { ...line, checkFlag: true, checkReason: 'unrecognizedLine' };
}

/** Null when no text was recognized. A region's `imageIndex` is an index in `pages`. */
export function parseRecognizedPages(
  pages: readonly RecognizedPage[],
): RecipeDraft | null {
  const pageLines = pages.map(createPageLines).map(removeStatusBar);
  const marginLines = findMarginLines(pageLines);
  const lines = mergePages(
    pageLines.map(page =>
      orderLines(page.filter(line => !marginLines.has(line))),
    ),
  );
  if (lines.length + marginLines.size === 0) {
    return null;
  }
  const sourceLines = lines.flatMap(line => [
    ...(line.startsParagraph ? [{ text: '' }] : []),
    createSourceLine(line),
  ]);
  const draft = parseSourceLines(sourceLines) ?? createUnstructuredDraft(lines);
  const marginTexts = new Set([...marginLines].map(line => line.text));
  return {
    ...draft,
    ingredients: draft.ingredients.map(flagUnnamedIngredient),
    notes: [draft.notes, ...marginTexts].filter(Boolean).join('\n'),
  };
}
