import type { DescribedLine } from './describeLines';
import { canNameSection, trimHeading } from './headings';
import { startsWithAmount } from './lineKinds';

const MAX_METADATA_LINE_COUNT = 6;

const isIsolatedName = (line: DescribedLine) =>
  line.followsBlankLine &&
  !line.marker &&
  !line.heading &&
  !line.checkReason &&
  !line.hasUnit &&
  !line.isInstruction &&
  canNameSection(line.text);

/** The line that names the recipe whose ingredients heading is at `headingIndex`. */
function findNameLine(lines: readonly DescribedLine[], headingIndex: number) {
  const line = lines
    .slice(Math.max(0, headingIndex - MAX_METADATA_LINE_COUNT), headingIndex)
    .filter(({ kind }) => kind === 'content')
    .at(-1);
  const isName =
    line && !line.heading && (line.isSection || isIsolatedName(line));
  return isName ? line : null;
}

function moveTitlesIntoHeadings(
  lines: readonly DescribedLine[],
): DescribedLine[] {
  const nameLines = new Set<DescribedLine>();
  let hasSteps = false;
  let nameLine: DescribedLine | null = null;
  return lines
    .map((line, index) => {
      const { heading } = line;
      if (heading?.part === 'ingredients' && hasSteps) {
        nameLine = heading.qualifier ? null : findNameLine(lines, index);
      }
      hasSteps ||= heading?.part === 'steps';
      if (
        !nameLine ||
        !heading ||
        heading.part === 'notes' ||
        heading.qualifier
      ) {
        return line;
      }
      nameLines.add(nameLine);
      const qualifier = `${trimHeading(nameLine.text)}:`;
      return { ...line, heading: { ...heading, qualifier } };
    })
    .filter(line => !nameLines.has(line));
}

/** Marks a title that stands alone between one recipe's last step and another's first ingredient. */
function markUnheadedTitles(lines: readonly DescribedLine[]): DescribedLine[] {
  let hasIngredients = false;
  return lines.map((line, index) => {
    const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
    const isTitle =
      hasIngredients &&
      previousLine?.isInstruction &&
      nextLine?.followsBlankLine &&
      startsWithAmount(nextLine.text) &&
      isIsolatedName(line);
    hasIngredients ||= line.hasUnit;
    return isTitle ? { ...line, isSection: true } : line;
  });
}

/** A second recipe in one text becomes a section that has its title. */
export const labelLaterRecipes = (lines: readonly DescribedLine[]) =>
  moveTitlesIntoHeadings(markUnheadedTitles(lines));
