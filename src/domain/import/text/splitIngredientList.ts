import { EMOJI_PATTERN, hasContent } from './cleanText';

/** A comma between items; not in "1,5", in parentheses or before "finely chopped". */
const ITEM_COMMA =
  /, (?![^(),]{0,60}\))(?!(?:\w{1,12}ly )?\w{2,20}ed(?:$|[,.]| and )|to taste|optional|beaten|plus |at room|cut )/i;
const SPACE_BEFORE_AMOUNT =
  /(?<=\p{L}{3}|\))(?<!\b(?:about|plus|into|and)) (?=[\d½¼¾⅓⅔])/iu;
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
  return (items ?? [text]).map(item => item.trim());
}
