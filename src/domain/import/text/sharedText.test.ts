import fc from 'fast-check';
import { MAX_SERVINGS } from '../../limits';
import { parseRecipeText } from './parseRecipeText';
import { formatRecipeText } from './sharedText';

const RECIPE = {
  title: 'Iced Buns',
  listedServings: 6,
  ingredients: [
    { text: '2 cups flour' },
    { text: '1 cup sugar', section: 'For the glaze' },
  ],
  steps: [{ text: 'Knead.' }, { text: 'Bake for 20 minutes.' }],
  notes: 'Best on the day.',
};

test('formats a recipe for a person to read', () => {
  expect(formatRecipeText(RECIPE)).toBe(
    'Iced Buns\nServes 6\n\nINGREDIENTS\n• 2 cups flour\n\nFor the glaze:\n• 1 cup sugar\n\n' +
      'DIRECTIONS\n1. Knead.\n2. Bake for 20 minutes.\n\nNOTES\nBest on the day.',
  );
});

test('reads shared text after a messaging app removes its blank lines', () => {
  expect(
    parseRecipeText(formatRecipeText(RECIPE).replaceAll('\n\n', '\n')),
  ).toMatchObject(RECIPE);
});

test('shared text pastes back unchanged', () => {
  const line = fc.oneof(
    fc.constantFrom(
      'INGREDIENTS',
      'NOTES',
      'DIRECTIONS',
      'Serves 2',
      'For the glaze:',
      '1. Mix. 2. Bake.',
      '• salt',
      '**hot** 🌶 #spicy',
      'Mix. Bake. Cool.',
    ),
    fc
      .string({ unit: 'grapheme', maxLength: 20 })
      .map(text => text.trim())
      .filter(Boolean),
  );
  const paragraphs = fc
    .tuple(
      fc.array(line, { minLength: 1, maxLength: 3 }),
      fc.constantFrom('\n', '\n\n'),
    )
    .map(([lines, separator]) => lines.join(separator));
  const entry = fc.record(
    { text: paragraphs, section: line },
    { requiredKeys: ['text'] },
  );
  const recipes = fc
    .record({
      title: line,
      listedServings: fc.option(fc.integer({ min: 1, max: MAX_SERVINGS })),
      ingredients: fc.array(entry, { maxLength: 4 }),
      steps: fc.array(entry, { maxLength: 4 }),
      notes: fc.option(paragraphs, { nil: '' }),
    })
    .filter(recipe => recipe.ingredients.length + recipe.steps.length > 0);
  const selectLines = (
    lines: readonly { text: string; section?: string }[] = [],
  ) => lines.map(({ text, section }) => ({ text, section }));
  fc.assert(
    fc.property(recipes, fc.constantFrom('\n', '\r\n'), (recipe, lineEnd) => {
      const draft = parseRecipeText(
        formatRecipeText(recipe).replaceAll('\n', lineEnd),
      );
      expect(draft).toMatchObject({
        title: recipe.title,
        listedServings: recipe.listedServings,
        notes: recipe.notes,
      });
      expect(selectLines(draft?.ingredients)).toEqual(
        selectLines(recipe.ingredients),
      );
      expect(selectLines(draft?.steps)).toEqual(selectLines(recipe.steps));
    }),
  );
});
