import { hasLines } from '../../recipe/lineCount';
import { findElements, type HtmlElement } from './htmlTree';
import { EMPTY_SOURCE, type RecipeSource } from './recipeSource';
import { RECIPE_TYPE } from './schemaRecipe';
import { removeRepetition, splitSections } from './sections';
import { readText } from './schemaValues';
import { getElementText, getTextLines } from './textLines';

/** RDFa has the same model under other attribute names. */
const getItemType = ({ attributes }: HtmlElement) =>
  attributes.itemtype ?? attributes.typeof;

function hasProperty({ attributes }: HtmlElement, pattern: RegExp): boolean {
  const names = attributes.itemprop ?? attributes.property;
  return names !== undefined && pattern.test(names);
}

/** Skips nested items, whose `name` or `image` belongs to an author or a review. */
function findOwnProperty(
  item: HtmlElement,
  pattern: RegExp,
): HtmlElement | undefined {
  return findElements(
    item,
    element =>
      hasProperty(element, pattern) || getItemType(element) !== undefined,
  ).find(element => hasProperty(element, pattern));
}

function readValue(element?: HtmlElement): string {
  if (!element) {
    return '';
  }
  const { content, src, href } = element.attributes;
  return readText(content) || getElementText(element) || (src ?? href ?? '');
}

function readLines(
  item: HtmlElement,
  pattern: RegExp,
  isItemPerElement: boolean,
) {
  const elements = findElements(item, element => hasProperty(element, pattern));
  const sourceLines = elements.flatMap(element => {
    const lines = getTextLines(element);
    const isList = lines.some(
      ({ block }) => block !== element && block.name === 'li',
    );
    if (
      lines.length > 0 &&
      (!isItemPerElement || isList || elements.length === 1)
    ) {
      return splitSections(lines);
    }
    const text = readValue(element);
    return text ? [{ text }] : [];
  });
  return removeRepetition(sourceLines);
}

function readItem(item: HtmlElement): RecipeSource {
  const image = findOwnProperty(item, /(?:^|\s)image\b/);
  return {
    title: readValue(findOwnProperty(item, /\bname\b/)),
    yieldText: readValue(findOwnProperty(item, /\b(?:recipe)?yield\b/i)),
    ingredients: readLines(item, /\b(?:recipe)?ingredients?\b/i, true),
    steps: readLines(item, /\b(?:(?:recipe)?instructions?|step)\b/i, false),
    notes: readValue(findOwnProperty(item, /(?:^|\s)description\b/)),
    photoUrl: readValue(
      image && (findOwnProperty(image, /\b(?:url|contentUrl)\b/) ?? image),
    ),
  };
}

export function readMicrodata(root: HtmlElement): RecipeSource {
  const items = findElements(root, element =>
    RECIPE_TYPE.test(getItemType(element)?.trim() ?? ''),
  );
  return items.map(readItem).find(hasLines) ?? EMPTY_SOURCE;
}
