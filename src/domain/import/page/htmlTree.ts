import { Parser } from 'htmlparser2';

export interface HtmlElement {
  name: string;
  attributes: Record<string, string>;
  children: (HtmlElement | string)[];
  parent: HtmlElement | null;
}

/** Deeper tags are dropped and their text kept, so recursion over the tree is safe. */
const MAX_DEPTH = 128;

export function parseHtml(html: string): HtmlElement {
  const root: HtmlElement = {
    name: 'root',
    attributes: {},
    children: [],
    parent: null,
  };
  let current = root;
  let depth = 0;
  new Parser({
    onopentag(name, attributes) {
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
    ontext(text) {
      current.children.push(text);
    },
  }).end(html);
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
