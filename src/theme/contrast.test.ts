import { RECIPE_COLORS } from '../domain/recipe/colors';
import { COLORS, MEAL_GRADIENT, type ColorName } from './colors';
import { SWATCHES } from './swatches';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES: ColorName[] = ['background', 'surface', 'fill', 'raised'];
const FILLS: ColorName[] = ['tint', 'warningFill', 'successFill'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'primary',
  'warning',
  'success',
];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap(text =>
    [...SURFACES, ...FILLS].map((surface): [ColorName, ColorName] => [
      text,
      surface,
    ]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'warning'],
];

describe.each(['light', 'dark'] as const)('%s theme', scheme => {
  const colors = COLORS[scheme];
  const recipeColors = RECIPE_COLORS.map(color =>
    scheme === 'dark' ? SWATCHES[color].dark : color,
  );

  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(recipeColors)('recipe color %s meets WCAG AA as text', color => {
    const contrasts = SURFACES.map(name => getContrast(color, colors[name]));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(recipeColors)('a step number on %s meets WCAG AA', color => {
    expect(getContrast(colors.onPrimary, color)).toBeGreaterThanOrEqual(4.5);
  });

  test('an input border has a contrast of 3 on its surface', () => {
    expect(
      getContrast(colors.inputBorder, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});

test.each(MEAL_GRADIENT)('text on gradient stop %s meets WCAG AA', stop => {
  expect(getContrast(COLORS.light.onImage, stop)).toBeGreaterThanOrEqual(4.5);
});
