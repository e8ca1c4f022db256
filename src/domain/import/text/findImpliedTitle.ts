import { EMOJI_PATTERN } from './cleanText';
import type { DescribedLine } from './describeLines';
import { isNoteText } from './lineKinds';

const MAX_EXAMINED_LINE_COUNT = 8;
const MAX_EXAMINED_LENGTH = 200;
const TITLE_PATTERNS = [
  /^subject: ?(?:(?:re|fwd?): ?){0,4}(.{3,60})$/i,
  /\brecipe for (?:the |my )?([\p{L}' -]{3,40})(?:$|[.!:,])/iu,
  /\b(?:the|my|that) ((?:[\p{L}'-]{2,20} ){0,3}?[\p{L}'-]{3,20}) recipe\b/iu,
];
const CAPTION_OPENING = new RegExp(
  `^([\\p{L}' &-]{3,60}) ?${EMOJI_PATTERN}`,
  'u',
);

/** The dish's name in a text with no title line: an email's subject, "the guac recipe", a caption's first words. */
export function findImpliedTitle(lines: readonly DescribedLine[]): string {
  const texts = lines
    .slice(0, MAX_EXAMINED_LINE_COUNT)
    .filter(line => !line.isInstruction)
    .map(line => line.text.slice(0, MAX_EXAMINED_LENGTH));
  const [firstLine] = lines;
  const opening =
    firstLine?.kind === 'note' && CAPTION_OPENING.exec(firstLine.text)?.[1];
  const title =
    opening && !isNoteText(opening)
      ? opening
      : TITLE_PATTERNS.flatMap(pattern =>
          texts.flatMap(text => pattern.exec(text)?.[1] ?? []),
        )[0] ?? '';
  return (title.charAt(0).toUpperCase() + title.slice(1)).trim();
}
