// Each list is a regular expression alternation over folded text (see foldText).
// They extend the text parser's vocabulary with what only web pages contain.

/** Headings of the blocks that follow a recipe. */
export const END_HEADINGS =
  'ratings?|related|similar|more|you (?:may|might)|share|tags|tagged|categories|filed under|posted|' +
  'leave a|rate|did you|tried this|video|watch|about the|subscribe|newsletter|sign up|reader|' +
  'previous|next|popular|latest|faqs?|frequently|source|hints?';

/** Whole lines that are controls inside a list. */
export const LIST_CONTROLS =
  'ad|imperial|(?:step ?)?\\d{1,2}[.):]?|(?:add|save) (?:all |ingredients )?to .*|(?:de)?select all';

/** Parts of the `class` or `id` of a list's container. */
export const INGREDIENT_CLASSES = 'ingredi';
export const STEP_CLASSES =
  'instruction|direction|method|preparation|procedure|steps';
