import { collapseSpaces } from '../text/cleanText';
import { findElements, type HtmlElement } from './htmlTree';
import { readText } from './schemaValues';
import { getTextLines } from './textLines';

export interface PageMetadata {
  title: string;
  /** Empty when the site shortened it, because part of a recipe would be missing. */
  description: string;
  photoUrl: string;
}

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
  findElements(root, ({ name }) => name === tagName).map(element =>
    collapseSpaces(
      getTextLines(element)
        .map(line => line.text)
        .join(' '),
    ),
  );

/** The page's heading that the document title starts with; other headings may be the site's name. */
function readTitle(root: HtmlElement, openGraphTitle = ''): string {
  const documentTitle =
    readText(openGraphTitle) || (getTagTexts(root, 'title')[0] ?? '');
  const [shortTitle = ''] = documentTitle
    .slice(0, 500)
    .split(SITE_NAME_SEPARATOR);
  const headings = getTagTexts(root, 'h1').filter(Boolean);
  const matchingHeading = headings.find(heading =>
    shortTitle.toLowerCase().includes(heading.toLowerCase()),
  );
  return matchingHeading ?? (shortTitle || (headings[0] ?? ''));
}

export function readMetadata(root: HtmlElement): PageMetadata {
  const contents = readMetaTags(root);
  const description =
    contents.get('og:description') ?? contents.get('description') ?? '';
  return {
    title: readTitle(root, contents.get('og:title')),
    description: TRUNCATION_MARK.test(description.trimEnd()) ? '' : description,
    photoUrl: contents.get('og:image') ?? contents.get('twitter:image') ?? '',
  };
}
