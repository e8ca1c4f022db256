import { MAX_TITLE_LENGTH } from '../../limits';
import type { DescribedLine } from './describeLines';
import { isSectionHeading } from './headings';
import { startsWithAmount } from './lineKinds';

const MAX_SENTENCE_TITLE_WORD_COUNT = 8;
const MAX_INSTRUCTION_TITLE_WORD_COUNT = 6;

function isTitleText(line: DescribedLine): boolean {
  return (
    line.text.length <= MAX_TITLE_LENGTH &&
    !line.isChat &&
    !/[,?]$/.test(line.text) &&
    !(line.isSentence && line.wordCount > MAX_SENTENCE_TITLE_WORD_COUNT)
  );
}

/** True when the first line of the text is already an ingredient or a step. */
function isRecipeBody(line: DescribedLine, nextLine?: DescribedLine): boolean {
  const { marker, text } = line;
  if (marker?.type === 'heading') {
    return false;
  }
  if (
    marker?.type === 'number' ||
    (marker && marker.style === nextLine?.marker?.style)
  ) {
    return true;
  }
  if (!nextLine || nextLine.heading || nextLine.kind !== 'content') {
    return !nextLine;
  }
  if (line.isInstruction) {
    return (
      text.endsWith('.') ||
      line.hasDuration ||
      (!nextLine.followsBlankLine &&
        nextLine.isInstruction &&
        line.wordCount > MAX_INSTRUCTION_TITLE_WORD_COUNT)
    );
  }
  // "3 Bean Chili" and "15-minute pasta" are titles.
  const isAmount =
    startsWithAmount(text) &&
    !/^\d+[ -]?(?:min|hour|ingredient)/i.test(text) &&
    (line.hasUnit ||
      !(nextLine.followsBlankLine || /^\d+[ -]\p{Lu}\S* \p{Lu}/u.test(text)));
  return isAmount || (isSectionHeading(text) && /^for /i.test(text));
}

/** True for a line such as "Olive oil" directly above an amount; a title there has more capitals. */
function opensIngredientList(
  line: DescribedLine,
  nextLine?: DescribedLine,
): boolean {
  return (
    nextLine?.kind === 'content' &&
    nextLine.hasAmount &&
    !nextLine.followsBlankLine &&
    !/\p{Lu}.*\p{Lu}/u.test(line.text)
  );
}

/** The title is the first short line above the ingredients that is not a greeting or metadata. */
export function findTitleLine(
  lines: readonly DescribedLine[],
): DescribedLine | null {
  let fallbackLine: DescribedLine | null = null;
  for (const [index, line] of lines.entries()) {
    if (line.heading) {
      break;
    }
    if (line.kind !== 'content') {
      continue;
    }
    if (isRecipeBody(line, lines[index + 1])) {
      break;
    }
    if (isTitleText(line) || line.marker?.type === 'heading') {
      return fallbackLine &&
        !fallbackLine.isChat &&
        opensIngredientList(line, lines[index + 1])
        ? fallbackLine
        : line;
    }
    fallbackLine ??= line;
  }
  return fallbackLine && !fallbackLine.isChat ? fallbackLine : null;
}
