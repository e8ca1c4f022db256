import { findMentionedIngredients } from '.';

test.each<[string, string[], number[]]>([
  ['Soften the onions.', ['1 large onion, diced', '2 leeks'], [0]],
  ['Add the brown sugar.', ['1 cup sugar', '1 cup brown sugar'], [1]],
  ['Add the sugar.', ['1 cup sugar', '1 cup brown sugar'], [0]],
  ['Add the sugar.', ['1 cup caster sugar', '1 cup brown sugar'], [0, 1]],
  ['Add both sugars.', ['1 cup sugar', '1 cup brown sugar'], [0, 1]],
  ['Melt the butter.', ['50 g salted butter', '50 g peanut butter'], [0]],
  ['Add the sugar.', ['1 cup brown sugar'], [0]],
  ['Add the brown sugar.', ['1 cup sugar'], []],
  ['Brown the chicken.', ['4 chicken thighs', '1 l chicken stock'], [0]],
  ['Pour in the chicken stock.', ['1 chicken', '1 l stock'], [1]],
  ['Add garlic, then feta.', ['80 g feta cheese', '2 garlic cloves'], [0, 1]],
  ['Season with pepper.', ['1 red bell pepper', 'salt and pepper'], [1]],
  ['Cream the butter.', ['100 ml cream', '50 g butter'], [1]],
  ['Add the JALAPEN\u0303OS.', ['1 jalapeño'], [0]],
  ['Bring to a boil.', ['2 tbsp oil'], []],
  ['Line a baking sheet.', ['1 tsp baking powder'], []],
])('%j with %j mentions %j', (stepText, ingredientTexts, expected) => {
  expect(findMentionedIngredients(stepText, ingredientTexts)).toEqual(expected);
});

const SECTIONED_LINES = [
  ['6 plums', 'Compote'],
  ['40 g caster sugar', 'Compote'],
  ['40 g brown sugar', 'Compote'],
  ['100 g oats', 'For the topping (makes extra)'],
  ['30 g sugar', 'For the topping (makes extra)'],
] as const;

test.each<[string, string | null, number[]]>([
  ['Stir in the sugar.', 'Make the topping', [4]],
  ['Scatter the sugar over the oats.', 'Compote', [1, 2, 3]],
  ['Toss the plums with the sugar.', null, [0, 1, 2]],
  ['Rub the sugar into the oats.', 'To finish', [3, 4]],
  ['While the compote cools, weigh the sugar for the topping.', null, [4]],
  ['Layer the plums, oats and sugar.', null, [0, 1, 2, 3, 4]],
  ['Weigh the sugar.', null, [1, 2, 4]],
])('%j in section %j mentions %j', (stepText, stepSection, expected) => {
  const indexes = findMentionedIngredients(
    stepText,
    SECTIONED_LINES.map(([text]) => text),
    {
      ingredientSections: SECTIONED_LINES.map(([, section]) => section),
      stepSection,
    },
  );
  expect(indexes).toEqual(expected);
});
