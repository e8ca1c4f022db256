import { EMOJI_PATTERN, hasContent } from './cleanText';
import { readPartHeading } from './headings';
import { isYieldStatement } from './parseServings';
import { splitNumberedText, splitSentences } from './splitMethod';
import type { RecipePart, SourceLine } from './types';
import {
  splitIngredientColumns,
  splitIngredientList,
} from './splitIngredientList';

// Captions lose their line breaks, so a whole recipe may arrive as one line.

const LABEL = /(?:[\p{L}'’]{1,20} ){0,3}[\p{L}'’]{1,20} ?:(?!\/)/gu;
const TRAILING_HASHTAGS = / #\p{L}[\p{L}\d_]*(?: ?#[\p{L}\d_]+)* *$/u;
const MAX_HASHTAG_LENGTH = 600;
const LOOKAHEAD_LENGTH = 20;
const MIN_ITEM_COUNT = 2;
const MAX_CAPTION_LINE_COUNT = 2;
/** The start of "1 cup rice, 2 cups water", after a title. */
const UNHEADED_LIST = new RegExp(
  `(?<=^|(?:[.!:]|\\b(?:needs?|takes) |${EMOJI_PATTERN}) ?)\\p{N}[^,.!]{2,50}, \\p{N}`,
  'u',
);

/** "For my tomato sauce you need", of which only the dish's name is kept. */
const LIST_INTRODUCTION =
  /^(?:(?:for|to make) (?:the |my )?)?(.{0,200}?)\b(?:you|u)(?:['’]ll| will)? need:? $/i;

function splitPartText(text: string, part: RecipePart | null): string[] {
  if (part !== 'ingredients') {
    return splitNumberedText(text);
  }
  const [list = '', ...sentences] = splitSentences(text);
  return [
    ...splitIngredientList(list.replace(/\.$/, ''), MIN_ITEM_COUNT),
    sentences.join(' '),
  ];
}

/** The longest run of words at the end of `label` that heads ingredients or steps. */
function findHeading(
  label: string,
  followingText: string,
  currentPart: RecipePart | null,
) {
  const words = label.split(' ');
  for (let index = 0; index < words.length; index += 1) {
    const text = words.slice(index).join(' ');
    const part = readPartHeading(text)?.part;
    // Mid-sentence, as in "Mix the ingredients: stir well", the word heads nothing.
    const isHeading =
      index === 0 ||
      (part === 'ingredients'
        ? /\p{N}/u.test(followingText)
        : currentPart === 'ingredients' || /^\p{Lu}/u.test(text));
    if (part && part !== 'notes' && isHeading) {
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
    const endIndex = match.index + match[0].length;
    const heading = findHeading(
      match[0],
      text.slice(endIndex, endIndex + LOOKAHEAD_LENGTH),
      part,
    );
    if (heading && !seenParts.has(heading.part)) {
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

function splitAtUnheadedList(text: string): string[] {
  const index = text.search(UNHEADED_LIST);
  return index < 0
    ? [text]
    : [
        text.slice(0, index).replace(LIST_INTRODUCTION, '$1'),
        ...splitPartText(text.slice(index), 'ingredients'),
      ];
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
  const isCaption =
    lines.filter(line => hasContent(line.text)).length <=
    MAX_CAPTION_LINE_COUNT;
  return lines.flatMap(line => {
    const texts = splitAtHashtags(line.text)
      .flatMap(text => splitAtHeadings(text, seenParts))
      .flatMap(text =>
        isCaption && seenParts.size === 0 ? splitAtUnheadedList(text) : text,
      )
      .flatMap(splitAtYield)
      .flatMap(splitIngredientColumns);
    return texts.map((text, index) => ({
      ...line,
      text,
      isFullWidth: line.isFullWidth && index === texts.length - 1,
    }));
  });
}
