export const PAGE_URL = 'https://cooking.example/lemon-cake';

export const buildSchemaRecipe = (overrides: object = {}) => ({
  '@type': 'Recipe',
  name: 'Lemon Cake',
  recipeYield: '4',
  recipeIngredient: ['2 cups flour', '1 lemon'],
  recipeInstructions: [{ text: 'Mix well.' }, { text: 'Bake for 30 minutes.' }],
  ...overrides,
});

/** A string `json` is embedded as it is, so that it can be malformed. */
export function buildJsonLdPage(json: unknown = buildSchemaRecipe()): string {
  const script = typeof json === 'string' ? json : JSON.stringify(json);
  return `<script type="application/ld+json">${script}</script>`;
}

export const RECIPE_CAPTION =
  'Lemon Cake\n\nIngredients\n2 cups flour\n1 lemon\n\nMethod\n1. Mix well.\n2. Bake for 30 minutes.';

export function buildYouTubePage(shortDescription = RECIPE_CAPTION): string {
  const videoDetails = {
    videoId: 'abc123',
    title: 'My favorite cake | Baking',
    shortDescription,
  };
  return `<script>var ytInitialPlayerResponse = ${JSON.stringify({
    videoDetails,
  })};</script>`;
}
