import { Parser } from 'htmlparser2';

export interface HtmlElement {
  name: string;
  attributes: Record<string, string>;
  children: (HtmlElement | string)[];
  parent: HtmlElement | null;
}

/** Deeper tags are dropped and their text kept, so recursion over the tree is safe. */
const MAX_DEPTH = 128;
// Each limit is several times what a large recipe page has. The rest of a larger page is not read.
const MAX_NODE_COUNT = 60_000;
const MAX_END_TAG_COUNT = 60_000;
const MAX_ATTRIBUTE_COUNT = 120_000;
/** Excludes scripts and style sheets, which can be megabytes before the recipe. */
const MAX_VISIBLE_TEXT_LENGTH = 1_000_000;
/** The limits are checked after each chunk. */
const CHUNK_LENGTH = 16_384;

export function parseHtml(html: string): HtmlElement {
  const root: HtmlElement = {
    name: 'root',
    attributes: {},
    children: [],
    parent: null,
  };
  let current = root;
  let depth = 0;
  let nodeCount = 0;
  let endTagCount = 0;
  let attributeCount = 0;
  let textLength = 0;
  const parser = new Parser({
    onopentag(name, attributes) {
      nodeCount += 1;
      depth += 1;
      if (depth <= MAX_DEPTH) {
        const element = { name, attributes, children: [], parent: current };
        current.children.push(element);
        current = element;
      }
    },
    onclosetag() {
      if (depth <= MAX_DEPTH) {
        current = current.parent ?? root;
      }
      depth = Math.max(0, depth - 1);
    },
    onattribute() {
      attributeCount += 1;
    },
    oncomment() {
      nodeCount += 1;
    },
    ontext(text) {
      if (current.name !== 'script' && current.name !== 'style') {
        nodeCount += 1;
        textLength += text.length;
        current.children.push(text);
      }
    },
  });
  const isWithinLimits = () =>
    nodeCount <= MAX_NODE_COUNT &&
    endTagCount <= MAX_END_TAG_COUNT &&
    attributeCount <= MAX_ATTRIBUTE_COUNT &&
    textLength <= MAX_VISIBLE_TEXT_LENGTH;

  for (
    let index = 0;
    index < html.length && isWithinLimits();
    index += CHUNK_LENGTH
  ) {
    const chunk = html.slice(index, index + CHUNK_LENGTH);
    // Counted in the markup, because the parser has no callback for an end tag that closes nothing.
    endTagCount += chunk.split('</').length - 1;
    parser.write(chunk);
  }
  parser.end();
  return root;
}

/** Collects the outermost descendants that satisfy `isMatch`, in document order. */
export function findElements(
  root: HtmlElement,
  isMatch: (element: HtmlElement) => boolean,
  matches: HtmlElement[] = [],
): HtmlElement[] {
  for (const child of root.children) {
    if (typeof child === 'string') {
      continue;
    }
    if (isMatch(child)) {
      matches.push(child);
    } else {
      findElements(child, isMatch, matches);
    }
  }
  return matches;
}

export function containsElement(
  ancestor: HtmlElement,
  element: HtmlElement | null,
): boolean {
  return (
    element !== null &&
    (element === ancestor || containsElement(ancestor, element.parent))
  );
}

export function findCommonAncestor(
  left: HtmlElement,
  right: HtmlElement,
): HtmlElement {
  return containsElement(left, right) || !left.parent
    ? left
    : findCommonAncestor(left.parent, right);
}
