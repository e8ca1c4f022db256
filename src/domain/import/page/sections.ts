import type { SectionedLine } from './recipeSource';
import type { TextLine } from './textLines';

const MAX_HEADING_LENGTH = 60;

export function isHeading({ text, isBold }: TextLine): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    (/[:：]$/.test(text) || (isBold && !/^\d|[.!]$/.test(text)))
  );
}

/** Responsive pages hold one copy of a list for each layout. */
export function removeRepetition(lines: SectionedLine[]): SectionedLine[] {
  const half = lines.length / 2;
  const isRepeated =
    half >= 2 &&
    lines.every((line, index) => line.text === lines[index % half]?.text);
  return isRepeated ? lines.slice(0, half) : lines;
}

/** Turns each heading into the section of the lines after it. */
export function splitSections(lines: TextLine[]): SectionedLine[] {
  if (lines.every(isHeading)) {
    return lines.map(({ text }) => ({ text }));
  }
  const sourceLines: SectionedLine[] = [];
  let section: string | undefined;
  for (const line of lines) {
    if (isHeading(line)) {
      section = line.text.replace(/ ?[:：]$/, '');
    } else {
      sourceLines.push({ text: line.text, section });
    }
  }
  return removeRepetition(sourceLines);
}
