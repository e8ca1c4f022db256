import { decodeHTML } from 'entities';

import { collapseSpaces } from '../text/cleanText';
import { type HtmlElement, parseHtml } from './htmlTree';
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

interface TextStyle {
  block: HtmlElement;
  isBold: boolean;
  isControl: boolean;
  /** Inside a short item, block elements are columns: amount, unit and name. */
  isRow: boolean;
}

const SCREEN_READER_CLASS = /sr-only|screen-reader|visually-?hidden/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const HTML_TAG = /<\/?[a-z][a-z\d]*(?:\s[^<>]*)?\/?>/i;

const isHidden = ({ name, attributes }: HtmlElement) =>
  NON_TEXT_TAGS.has(name) || SCREEN_READER_CLASS.test(attributes.class ?? '');

const isRow = ({ name, children }: HtmlElement) =>
  name === 'tr' ||
  (name === 'li' &&
    !children.some(
      child => typeof child !== 'string' && /^(?:[ou]l|h\d)$/.test(child.name),
    ));

/** Renders the content of `root` as a browser would, without style sheets. */
export function getTextLines(root: HtmlElement): TextLine[] {
  const lines: TextLine[] = [];
  let line: TextLine | null = null;
  let isAtWordBoundary = false;

  function appendText(text: string, style: TextStyle) {
    if (!line) {
      line = { text: '', block: style.block, isBold: true, isControl: true };
      lines.push(line);
    }
    line.text +=
      isAtWordBoundary && /^[\p{L}\p{N}(]/u.test(text) ? ` ${text}` : text;
    isAtWordBoundary = false;
    if (LETTER_OR_DIGIT.test(text)) {
      line.isBold &&= style.isBold;
      line.isControl &&= style.isControl;
    }
  }

  function appendBoundary({ name }: HtmlElement, style: TextStyle) {
    if (BLOCK_TAGS.has(name) && (!style.isRow || name === 'li')) {
      line = null;
    } else if (!PHRASE_TAGS.has(name)) {
      isAtWordBoundary = true;
    }
  }

  function appendChildren(element: HtmlElement, style: TextStyle) {
    for (const child of element.children) {
      if (typeof child === 'string') {
        appendText(child, style);
      } else if (!isHidden(child)) {
        appendBoundary(child, style);
        appendChildren(child, {
          block:
            BLOCK_TAGS.has(child.name) && (!style.isRow || child.name === 'li')
              ? child
              : style.block,
          isBold: style.isBold || BOLD_TAGS.has(child.name),
          isControl:
            style.isControl || child.name === 'a' || child.name === 'button',
          isRow:
            child.name === 'li' || child.name === 'tr'
              ? isRow(child)
              : style.isRow,
        });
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
  for (const textLine of lines) {
    textLine.text = collapseSpaces(textLine.text);
  }
  return lines.filter(({ text }) => LETTER_OR_DIGIT.test(text));
}

/** Splits a structured-data string, which may hold markup and entities, into lines. */
export function splitMarkupLines(markup: string): string[] {
  // Many publishers escape their text twice ("&amp;frac12;").
  const text = markup.includes('&') ? decodeHTML(decodeHTML(markup)) : markup;
  return HTML_TAG.test(text)
    ? getTextLines(parseHtml(text)).map(line => line.text)
    : text
        .split(/[\r\n]/)
        .map(collapseSpaces)
        .filter(Boolean);
}
