import type { SourceLine } from './recipeSource';
import type { TextLine } from './textLines';

const MAX_HEADING_LENGTH = 60;

export function isHeading({ text, isBold }: TextLine): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    (text.endsWith(':') || (isBold && !/^\d|[.!]$/.test(text)))
  );
}

/** Turns each heading into the section of the lines after it. */
export function splitSections(lines: TextLine[]): SourceLine[] {
  if (lines.every(isHeading)) {
    return lines.map(({ text }) => ({ text }));
  }
  const sourceLines: SourceLine[] = [];
  let section: string | undefined;
  for (const line of lines) {
    if (isHeading(line)) {
      section = line.text.replace(/ ?:$/, '');
    } else {
      sourceLines.push({ text: line.text, section });
    }
  }
  return sourceLines;
}
