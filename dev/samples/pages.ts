const formatVideoPage = (title: string, shortDescription: string) =>
  `<script>var ytInitialPlayerResponse = ${JSON.stringify({
    videoDetails: { title, shortDescription },
  })};</script>`;

const TOMATO_SOUP = {
  '@type': 'Recipe',
  name: 'Roasted Tomato Soup',
  image: 'https://example.com/tomato-soup.jpg',
  recipeYield: '4',
  recipeIngredient: [
    '2 lb tomatoes',
    '1 onion, quartered',
    '2 tbsp olive oil',
    '2 cups vegetable stock',
  ],
  recipeInstructions: [
    { text: 'Preheat the oven to 400°F.' },
    { text: 'Toss the tomatoes and onion with the olive oil.' },
    { text: 'Roast for 30 to 35 minutes.' },
    { text: 'Simmer with the stock for 10 minutes, then blend.' },
  ],
};

/** The only pages that the preview can fetch, by URL. */
export const SAMPLE_PAGES: Record<string, string> = {
  'https://example.com/tomato-soup': `<script type="application/ld+json">${JSON.stringify(
    TOMATO_SOUP,
  )}</script>`,
  'https://www.youtube.com/watch?v=sampleRice0': formatVideoPage(
    'Egg Fried Rice',
    'Serves 2\n\nIngredients\n2 cups cooked rice\n3 eggs\n2 tbsp soy sauce\n\nMethod\n1. Scramble the eggs for 2 minutes.\n2. Add the rice and soy sauce and fry for 5 minutes.',
  ),
  'https://www.youtube.com/watch?v=sampleLink0': formatVideoPage(
    'The soup I make every week',
    'Full recipe: https://example.com/tomato-soup',
  ),
};
