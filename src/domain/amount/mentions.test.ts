import { findMentionedIngredients } from '.';

test.each<[string, string[], number[]]>([
  ['Soften the onions.', ['1 large onion, diced', '2 leeks'], [0]],
  ['Add the brown sugar.', ['1 cup sugar', '1 cup brown sugar'], [1]],
  ['Add the sugar.', ['1 cup sugar', '1 cup brown sugar'], [0]],
  ['Add the sugar.', ['1 cup caster sugar', '1 cup brown sugar'], [0]],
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
