import { parseIngredient } from '../../amount';
import { EMOJI_PATTERN, hasContent } from './cleanText';

/** A comma between items; not in "1,5", in parentheses or before "finely chopped". */
const ITEM_COMMA =
  /, (?![^(),]{0,60}\))(?!(?:\w{1,12}ly )?\w{2,20}ed(?:$|[,.]| and )|to taste|optional|beaten|plus |at room|cut )/i;
const SPACE_BEFORE_AMOUNT =
  /(?<=\p{L}{3}|\))(?<!\b(?:about|plus|into|and)) (?=[\d½¼¾⅓⅔])/iu;
/** Introduces the last item: ", and salt", "1 egg and 2 figs"; not "salt and pepper" or "1 and 1/2". */
const LAST_ITEM_CONJUNCTION = /^and |(?<!\d) and (?=\d|some |an? (?!half))/i;
const COLUMN_GAP = /(?<=\S) {3,80}(?=\p{N})/u;
/** In order of reliability. */
const ITEM_SEPARATORS = [
  /[•·▪◦▢|;]/,
  new RegExp(EMOJI_PATTERN, 'u'),
  / [-–*] ?(?=\S)(?<!\d [-–] ?)/,
  / {2}/,
  ITEM_COMMA,
  SPACE_BEFORE_AMOUNT,
];

/** Splits a list that is written on one line, at the first separator that gives `minItemCount` items. */
export function splitIngredientList(
  text: string,
  minItemCount: number,
): string[] {
  const items = ITEM_SEPARATORS.map(separator =>
    text.split(separator).filter(hasContent),
  ).find(candidates => candidates.length >= minItemCount);
  return (items ?? [text])
    .flatMap((item, index) =>
      index > 0 && index + 1 === items?.length
        ? item.split(LAST_ITEM_CONJUNCTION)
        : item,
    )
    .filter(hasContent)
    .map(item => item.trim());
}

/** Splits "1 c. sugar    2 eggs", a row of a card typed in columns. Every cell needs an amount and a food. */
export function splitIngredientColumns(text: string): string[] {
  const cells = text.includes('   ') ? text.trim().split(COLUMN_GAP) : [];
  const isRow =
    cells.length > 1 &&
    cells.every(
      cell =>
        /^\p{N}/u.test(cell) && /\p{L}{3}/u.test(parseIngredient(cell).name),
    );
  return isRow ? cells : [text];
}
