import { findElements, type HtmlElement } from './htmlTree';
import { readText } from './schemaValues';
import { getElementText } from './textLines';

interface PageMetadata {
  title: string;
  /** Empty when the site shortened it, because part of a recipe would be missing. */
  description: string;
  photoUrl: string;
}

const MAX_DOCUMENT_TITLE_LENGTH = 500;
const TRUNCATION_MARK = /(?:\.\.\.|…)["”.]{0,2}$/;
const SITE_NAME_SEPARATOR = / [|•·»–—-] /;

function readMetaTags(root: HtmlElement): Map<string, string> {
  const contents = new Map<string, string>();
  for (const { attributes } of findElements(
    root,
    ({ name }) => name === 'meta',
  )) {
    const key = (attributes.property ?? attributes.name)?.toLowerCase();
    if (key && attributes.content && !contents.has(key)) {
      contents.set(key, attributes.content);
    }
  }
  return contents;
}

const getTagTexts = (root: HtmlElement, tagName: string) =>
  findElements(root, ({ name }) => name === tagName).map(getElementText);

/** A document title adds the site's name and search keywords to the page's heading. */
function readTitle(root: HtmlElement, contents: Map<string, string>): string {
  const documentTitle = [
    readText(contents.get('og:title')),
    getTagTexts(root, 'title')[0],
  ]
    .join(' | ')
    .slice(0, MAX_DOCUMENT_TITLE_LENGTH);
  const siteName = readText(contents.get('og:site_name')).toLowerCase();
  const isPageName = (text: string) =>
    /\p{L}{2}/u.test(text) && text.toLowerCase() !== siteName;
  const headings = getTagTexts(root, 'h1').filter(isPageName);
  const [sharedHeading] = headings
    .filter(heading =>
      documentTitle.toLowerCase().includes(heading.toLowerCase()),
    )
    .sort((left, right) => right.length - left.length);
  return (
    sharedHeading ??
    documentTitle.split(SITE_NAME_SEPARATOR).find(isPageName) ??
    headings[0] ??
    ''
  );
}

export function readMetadata(root: HtmlElement): PageMetadata {
  const contents = readMetaTags(root);
  const description =
    contents.get('og:description') ?? contents.get('description') ?? '';
  return {
    title: readTitle(root, contents),
    description: TRUNCATION_MARK.test(description.trimEnd()) ? '' : description,
    photoUrl: contents.get('og:image') ?? contents.get('twitter:image') ?? '',
  };
}
