import { Parser } from 'htmlparser2';

export interface HtmlElement {
  name: string;
  attributes: Record<string, string>;
  children: (HtmlElement | string)[];
  parent: HtmlElement | null;
}

/** Deeper tags are dropped and their text kept, so recursion over the tree is safe. */
const MAX_DEPTH = 128;
/** Several times the size of a large recipe page. The rest of a larger page is not read. */
const MAX_NODE_COUNT = 60_000;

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
  const countNode = () => {
    nodeCount += 1;
    if (nodeCount > MAX_NODE_COUNT) {
      parser.pause();
    }
  };
  const parser = new Parser({
    onopentag(name, attributes) {
      countNode();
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
    oncomment: countNode,
    ontext(text) {
      countNode();
      current.children.push(text);
    },
  });
  parser.end(html);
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
