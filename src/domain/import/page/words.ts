/** Headings of recipe pages, in the languages most often published. Entries are regular expressions. */

const INGREDIENT_WORDS = `ingredients?|ingr[eé]di[eë]nt(?:s|es|en|i|e)|ingredienser|ingredience|zutaten
|what you(?:['’]ll| will)? need|you(?:['’]ll| will) need|składniki|suroviny|sastojci|sestavine|hozzávalók
|ainekset|malzemeler|υλικ[αά]|ингредиенты|інгредієнти|材料|食材|재료`;

const STEP_WORDS = `instructions?|directions?|method|steps|procedure|preparation|step[ -]by[ -]step
|how to (?:make|cook|prepare)|what to do|préparation|étapes|preparaci[oó]n|elaboraci[oó]n|instrucciones|pasos
|preparazione|procedimento|preparação|preparo|modo de (?:preparo|fazer)|zubereitung|anleitung|so geht['’]?s
|bereiding(?:swijze)?|werkwijze|gör så här|så gör du|instruktioner|fr[ae]mgangsmåd?t?e|slik gjør du
|przygotowanie|postup|priprema|priprava|elkészítés|mod de preparare|yapılışı|εκτ[εέ]λεση
|приготовление|приготування|作り方|做法|步骤|만드는 법`;

const NOTE_WORDS = `notes?|tips?|hints?|variations?|storage`;

const END_WORDS = `nutrition(?:al)?|comments?|reviews?|ratings?|related|similar|more|you (?:may|might)
|share|tags|tagged|categories|filed under|posted|leave a|rate|did you|tried this|video|watch|equipment|tools
|utensils|about the|subscribe|newsletter|sign up|reader|previous|next|popular|latest|faqs?|frequently|source`;

const QUALIFIERS = `the|recipe|cooking|baking|chef['’]?s|cook['’]?s|special|\\d+`;

const joinLines = (words: string) => words.replace(/\n/g, '');

function createHeadingPattern(words: string): RegExp {
  return new RegExp(
    `^[^\\p{L}\\d]{0,4}(?:(?:${QUALIFIERS}) )?(?:${joinLines(
      words,
    )})(?!\\p{L})`,
    'iu',
  );
}

export const INGREDIENTS_HEADING = createHeadingPattern(INGREDIENT_WORDS);
export const STEPS_HEADING = createHeadingPattern(STEP_WORDS);
export const NOTES_HEADING = createHeadingPattern(NOTE_WORDS);
export const END_HEADING = createHeadingPattern(END_WORDS);

/** An ingredients heading within running text. */
export const INGREDIENTS_LABEL = new RegExp(
  `(?:${joinLines(INGREDIENT_WORDS)})[^\\p{L}\\n]{0,4}[:\\n]`,
  'iu',
);

/** Words in the `class` or `id` of a list's container. */
export const INGREDIENTS_CLASS = /ingredi/i;
export const STEPS_CLASS =
  /instruction|direction|method|preparation|procedure|steps/i;

export const YIELD_LINE =
  /^(?:serves|servings?|yields?|makes|portions?)\b.{0,12}\d|^(?:for )?\d[\d –-]{0,6}(?:servings|portions|people)\b/i;

/** Labels of the controls and advertisements inside a list. */
export const INTERFACE_LINE =
  /^(?:advertisement|ad|print(?: recipe)?|(?:step ?)?\d{1,2}[.):]?|(?:[\d½./]+x ?)+|us(?: customary)?|metric|imperial|cook mode.*|prevent your screen.*|(?:add|save) (?:all )?to .*|(?:de)?select all)$/i;
