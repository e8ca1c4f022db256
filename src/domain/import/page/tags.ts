import { createWordSet } from '../../text/wordSets';

/** Elements that start a new line. */
export const BLOCK_TAGS = createWordSet(
  `address article aside blockquote br caption dd details div dl dt fieldset
  figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main ol p pre section
  summary table tr ul`,
);

/** Elements whose content is not text of the recipe. */
export const NON_TEXT_TAGS = createWordSet(
  `audio canvas dialog figcaption iframe nav noscript object script select style
  svg template textarea title video`,
);

/** Elements that may begin or end inside a word. */
export const PHRASE_TAGS = createWordSet(
  'a abbr b em font i mark strong sub u',
);

export const BOLD_TAGS = createWordSet(
  'b dt h1 h2 h3 h4 h5 h6 legend strong summary th u',
);
