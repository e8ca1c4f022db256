import fc from 'fast-check';

import { MAX_TEXT_LENGTH } from '../limits';
import { findDurations } from '../step';
import {
  findMentionedIngredients,
  parseIngredient,
  scaleIngredientText,
  scaleStepText,
} from '.';

const INGREDIENTS = ['3 eggs', '2 cups flour'];
const TOKENS =
  '1 2 0 12 1/2 ½ 1/0 2,5 . - to x ( ) / , a half cup g lb oz can inch eggs flour each per of plus % °F minutes é 卵'.split(
    ' ',
  );
const factors = fc
  .tuple(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 100 }))
  .map(([servings, listed]) => servings / listed);
const texts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .array(
      fc.tuple(fc.constantFrom(...TOKENS), fc.constantFrom('', ' ', ' ')),
      { maxLength: 14 },
    )
    .map(pairs => pairs.flat().join('')),
);

test('factor 1 changes nothing', () => {
  fc.assert(
    fc.property(texts, text => {
      expect(scaleIngredientText(text, 1)).toBe(text);
      expect(scaleStepText(text, INGREDIENTS, 1)).toBe(text);
    }),
  );
});

test('any text scales without a throw or an invalid number', () => {
  fc.assert(
    fc.property(texts, factors, (text, factor) => {
      expect(parseIngredient(text).quantity ?? 1).toBeGreaterThan(0);
      expect(findMentionedIngredients(text, [text]).length).toBeLessThan(2);
      const scaled =
        scaleIngredientText(text, factor) +
        scaleStepText(text, INGREDIENTS, factor);
      expect(scaled).not.toMatch(/NaN|Infinity|undefined/);
    }),
  );
});

test('no factor changes a duration or a temperature', () => {
  const invariants = fc
    .tuple(
      fc.integer({ min: 30, max: 500 }),
      fc.constantFrom(
        '°F',
        ' °C',
        'C',
        ' C',
        ' F',
        ' degrees',
        ' minutes',
        '-600 min',
        ' hrs',
        ' seconds',
      ),
    )
    .map(parts => parts.join(''));
  const leads = fc.constantFrom(
    'Cook 2 eggs ',
    'Cook 1 cup flour, ',
    '2 cups flour (',
    '1 egg, about ',
  );
  const getDurations = (text: string) =>
    findDurations(text).map(match => match.durationSec);
  fc.assert(
    fc.property(leads, invariants, factors, (lead, invariant, factor) => {
      const text = `${lead}${invariant} for the eggs`;
      const scaledStep = scaleStepText(text, INGREDIENTS, factor);
      expect(scaledStep).toContain(`${invariant} for the eggs`);
      expect(getDurations(scaledStep)).toEqual(getDurations(text));
      expect(scaleIngredientText(text, factor)).toContain(`${invariant} for`);
    }),
  );
});

test('a scaled amount is never 0 and stays within the rounding step', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500 }),
      fc.constantFrom('g', 'cups'),
      factors,
      (value, unit, factor) => {
        const quantity =
          parseIngredient(scaleIngredientText(`${value} ${unit} rice`, factor))
            .quantity ?? 0;
        const tolerance = unit === 'g' ? value * factor * 0.05 : 0.126;
        expect(quantity).toBeGreaterThan(0);
        expect(Math.abs(quantity - value * factor)).toBeLessThanOrEqual(
          tolerance,
        );
      },
    ),
  );
});

test.each(['9', ' ', '(', 'a', '-', ','])(
  'a maximal run of %j after an amount is preserved',
  character => {
    const run = character.repeat(MAX_TEXT_LENGTH);
    expect(scaleIngredientText(`2 cups ${run}`, 2) === `4 cups ${run}`).toBe(
      true,
    );
  },
);
