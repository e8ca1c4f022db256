import { decodeHTML } from 'entities/decode';

import { collapseSpaces, splitTextLines } from '../../text/plainText';
import { hasContent } from '../text/cleanText';
import { findElements, type HtmlElement, parseHtml } from './htmlTree';
import { BLOCK_TAGS, BOLD_TAGS, NON_TEXT_TAGS, PHRASE_TAGS } from './tags';

/** One rendered line of a page. */
export interface TextLine {
  text: string;
  /** The innermost block element around the line. */
  block: HtmlElement;
  /** All of the text is bold or in a heading. */
  isBold: boolean;
  /** All of the text is in links or buttons. */
  isControl: boolean;
}

interface TextStyle extends Omit<TextLine, 'text'> {
  /** Inside a row, block elements are columns: amount, unit and name. */
  isRow: boolean;
}

const SCREEN_READER_CLASS = /sr-only|screen-reader|visually-?hidden/;
/** The last character of one element and the first of the next. */
const WORD_BOUNDARY = /^(?:[\p{L}\p{N})][\p{L}\p{N}(]|[.,:;!?][\p{L}(])/u;
const LINE_TAG = /<(?:p|li|br|div)\b/i;
const HTML_TAG = /<\/?[a-z][a-z\d]*(?:\s[^<>]*)?\/?>/i;

const isHidden = ({ name, attributes }: HtmlElement) =>
  NON_TEXT_TAGS.has(name) || SCREEN_READER_CLASS.test(attributes.class ?? '');

const isItemTag = (name: string) => name === 'li' || name === 'tr';

/** An item with no list, table or heading inside. A layout table is known by its line breaks too. */
function isRow(item: HtmlElement): boolean {
  const structureTag =
    item.name === 'tr' ? /^(?:li|tr|h\d|br)$/ : /^(?:li|tr|h\d)$/;
  return findElements(item, ({ name }) => structureTag.test(name)).length === 0;
}

const startsLine = ({ name }: HtmlElement, style: TextStyle) =>
  BLOCK_TAGS.has(name) && !style.isRow;

function inheritStyle(element: HtmlElement, style: TextStyle): TextStyle {
  const { name } = element;
  return {
    block: startsLine(element, style) ? element : style.block,
    isBold: style.isBold || BOLD_TAGS.has(name),
    isControl: style.isControl || name === 'a' || name === 'button',
    isRow: isItemTag(name) ? isRow(element) : style.isRow,
  };
}

/** Renders the content of `root` as a browser would, without style sheets. */
export function getTextLines(root: HtmlElement): TextLine[] {
  const lines: TextLine[] = [];
  let line: TextLine | null = null;
  let lastCharacter = '';
  let isAtBoundary = false;

  function appendText(text: string, style: TextStyle) {
    if (!line) {
      line = { text: '', block: style.block, isBold: true, isControl: true };
      lines.push(line);
    }
    const needsSpace =
      isAtBoundary && WORD_BOUNDARY.test(lastCharacter + text.charAt(0));
    line.text += needsSpace ? ` ${text}` : text;
    lastCharacter = text.slice(-1);
    isAtBoundary = false;
    if (hasContent(text)) {
      line.isBold &&= style.isBold;
      line.isControl &&= style.isControl;
    }
  }

  function appendBoundary(element: HtmlElement, style: TextStyle) {
    if (startsLine(element, style)) {
      line = null;
    } else if (!PHRASE_TAGS.has(element.name)) {
      isAtBoundary = true;
    }
  }

  function appendChildren(element: HtmlElement, style: TextStyle) {
    for (const child of element.children) {
      if (typeof child === 'string') {
        appendText(child, style);
      } else if (!isHidden(child)) {
        appendBoundary(child, style);
        appendChildren(child, inheritStyle(child, style));
        appendBoundary(child, style);
      }
    }
  }

  appendChildren(root, {
    block: root,
    isBold: false,
    isControl: false,
    isRow: false,
  });
  return lines
    .filter(({ text }) => hasContent(text))
    .map(textLine => ({ ...textLine, text: collapseSpaces(textLine.text) }));
}

export const getElementText = (element: HtmlElement) =>
  getTextLines(element)
    .map(line => line.text)
    .join(' ');

/** Splits a structured-data string, which may hold markup and entities, into lines. */
export function splitMarkupLines(markup: string): string[] {
  // Many publishers escape their text twice ("&amp;frac12;").
  const text = markup.includes('&') ? decodeHTML(decodeHTML(markup)) : markup;
  if (!HTML_TAG.test(text)) {
    return splitTextLines(text);
  }
  // With inline markup only, the string's own line breaks still separate its lines.
  const html = LINE_TAG.test(text) ? text : text.replaceAll('\n', '<br>');
  return getTextLines(parseHtml(html)).map(line => line.text);
}
