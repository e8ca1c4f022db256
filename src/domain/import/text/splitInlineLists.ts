import { EMOJI_PATTERN, hasContent } from './cleanText';
import { readPartHeading } from './headings';
import { isYieldStatement } from './parseServings';
import { splitNumberedText, splitSentences } from './splitMethod';
import type { RecipePart, SourceLine } from './types';

// Captions lose their line breaks, so a whole recipe may arrive as one line.

const LABEL = /(?:[\p{L}'’]{1,20} ){0,3}[\p{L}'’]{1,20} ?:(?!\/)/gu;
const TRAILING_HASHTAGS = / #\p{L}[\p{L}\d_]*(?: ?#[\p{L}\d_]+)* *$/u;
const MAX_HASHTAG_LENGTH = 600;
const ITEM_SEPARATORS = [
  /[•·▪◦▢|;]/,
  new RegExp(EMOJI_PATTERN, 'u'),
  / [-–*] ?(?=\S)(?<!\d [-–] ?)/,
  / {2}/,
];
/** A comma between items; not in "1,5", in parentheses or before "finely chopped". */
const ITEM_COMMA =
  /, (?![^(),]{0,60}\))(?!(?:\w+ly )?\w{2,20}ed(?:$|[,.])|to taste|optional|beaten|plus |at room|cut )/;
const SPACE_BEFORE_AMOUNT =
  /(?<=\p{L}{3}|\))(?<!\b(?:about|plus|into|and)) (?=[\d½¼¾⅓⅔])/u;

function splitIngredientList(text: string): string[] {
  const separator = [...ITEM_SEPARATORS, ITEM_COMMA, SPACE_BEFORE_AMOUNT].find(
    pattern => text.split(pattern).filter(hasContent).length > 1,
  );
  return (separator ? text.split(separator) : [text]).filter(hasContent);
}

function splitPartText(text: string, part: RecipePart | null): string[] {
  if (part !== 'ingredients') {
    return splitNumberedText(text);
  }
  const [list = '', ...sentences] = splitSentences(text);
  return [...splitIngredientList(list.replace(/\.$/, '')), sentences.join(' ')];
}

/** The longest run of words at the end of `label` that heads ingredients or steps. */
function findHeading(label: string, isAtLineStart: boolean) {
  const words = label.split(' ');
  for (let index = 0; index < words.length; index += 1) {
    const text = words.slice(index).join(' ');
    const part = readPartHeading(text)?.part;
    const isProminent = (isAtLineStart && index === 0) || /^\p{Lu}/u.test(text);
    if (part && part !== 'notes' && (isProminent || part === 'ingredients')) {
      return { text, part };
    }
  }
  return null;
}

function splitAtHeadings(text: string, seenParts: Set<RecipePart>): string[] {
  const texts: string[] = [];
  let part: RecipePart | null = null;
  let startIndex = 0;
  for (const match of text.includes(':') ? text.matchAll(LABEL) : []) {
    const isAtLineStart = !/[\p{L}\d]/u.test(
      text.slice(0, Math.min(match.index, 20)),
    );
    const heading = findHeading(match[0], isAtLineStart);
    if (heading && !seenParts.has(heading.part) && heading.part !== part) {
      const endIndex = match.index + match[0].length;
      const precedingText = text.slice(
        startIndex,
        endIndex - heading.text.length,
      );
      texts.push(...splitPartText(precedingText.trim(), part), heading.text);
      seenParts.add(heading.part);
      part = heading.part;
      startIndex = endIndex;
    }
  }
  return part
    ? [...texts, ...splitPartText(text.slice(startIndex).trim(), part)].filter(
        hasContent,
      )
    : [text];
}

function splitAtHashtags(text: string): string[] {
  const ending = text.slice(-MAX_HASHTAG_LENGTH);
  const hashtags = text.includes(' #') && TRAILING_HASHTAGS.exec(ending)?.[0];
  return hashtags && !/^#\S/.test(text)
    ? [text.slice(0, -hashtags.length), hashtags.trim()]
    : [text];
}

/** Splits "Prep 5 min | Serves 4", so that the yield is a line of its own. */
function splitAtYield(text: string): string[] {
  const fields = text.split(/ [|•·] /);
  return fields.length > 1 && fields.some(isYieldStatement) ? fields : [text];
}

/** Gives inline headings, their items and trailing hashtags a line each. */
export function splitInlineLists(lines: readonly SourceLine[]): SourceLine[] {
  const seenParts = new Set(
    lines.flatMap(({ text }) => readPartHeading(text.trim())?.part ?? []),
  );
  return lines.flatMap(line => {
    const texts = splitAtHashtags(line.text)
      .flatMap(text => splitAtHeadings(text, seenParts))
      .flatMap(splitAtYield);
    return texts.map((text, index) => ({
      ...line,
      text,
      isFullWidth: line.isFullWidth && index === texts.length - 1,
    }));
  });
}
