import fc from 'fast-check';
import { MAX_RECIPE_LINE_COUNT, MAX_TEXT_LENGTH } from '../../limits';
import type { RecipeLine } from '../../recipe/types';
import { importRecipeText, parseRecipeText } from './parseRecipeText';

const formatLine = ({ section, text }: RecipeLine) =>
  section ? `[${section}] ${text}` : text;

function summarizeText(text: string) {
  const draft = parseRecipeText(text);
  return (
    draft && {
      ...draft,
      ingredients: draft.ingredients.map(formatLine),
      steps: draft.steps.map(formatLine),
    }
  );
}

const SOUP = {
  title: 'Leek Soup',
  ingredients: ['2 leeks', '4 cups stock', 'salt'],
  steps: ['Fry the leeks.', 'Simmer for 20 minutes.'],
};
const SOUP_INGREDIENTS = SOUP.ingredients.join('\n');
const SOUP_STEPS = SOUP.steps.join('\n');

describe('layouts', () => {
  test.each([
    [
      'headings',
      `Leek Soup\nIngredients\n${SOUP_INGREDIENTS}\nMethod\n${SOUP_STEPS}`,
    ],
    ['no headings', `Leek Soup\n\n${SOUP_INGREDIENTS}\n\n${SOUP_STEPS}`],
    ['no blank lines', `Leek Soup\n${SOUP_INGREDIENTS}\n${SOUP_STEPS}`],
    [
      'a one-paragraph method',
      `Leek Soup\n${SOUP_INGREDIENTS}\n${SOUP.steps.join(' ')}`,
    ],
    [
      'Markdown',
      '# Leek Soup\n## Ingredients\n* **2** leeks\n* 4 cups stock\n* _salt_\n---\n## Steps\n1. Fry the leeks.\n1. Simmer for 20 minutes.',
    ],
    [
      'emoji',
      'Leek Soup 🥣\n.\nYou’ll need 👇\n🥬 2 leeks\n🍲4 cups stock\n🧂 salt\n1️⃣ Fry the leeks.\n2️⃣Simmer for 20 minutes.',
    ],
    [
      'one line',
      'Leek Soup 🥣 Ingredients: 2 leeks, 4 cups stock, salt Method: Fry the leeks. Simmer for 20 minutes.',
    ],
    [
      'one line without headings',
      'Leek Soup 🥣 2 leeks, 4 cups stock, salt. Fry the leeks. Simmer for 20 minutes.',
    ],
    [
      'markers on their own lines',
      'Leek Soup\nIngredients\n▢\n2 leeks\n▢\n4 cups stock\n▢\nsalt\nStep 1\nFry the leeks.\nStep 2\n\nSimmer for 20 minutes.',
    ],
    [
      'amounts on their own lines',
      'Leek Soup\nIngredients\n2\nleeks\n4\ncups\nstock\nsalt\nDirections\n1\nFry the leeks.\n2\nSimmer for 20 minutes.',
    ],
    [
      'numbered ingredients',
      'Leek Soup\n\n1. 2 leeks\n2. 4 cups stock\n3. salt\n\n1. Fry the leeks.\n2. Simmer for 20 minutes.',
    ],
  ])('reads a recipe with %s', (_name, text) => {
    expect(summarizeText(text)).toEqual({
      ...SOUP,
      listedServings: null,
      notes: '',
    });
  });

  test.each([
    ['Zutaten', 'Zubereitung'],
    ['Ingrédients :', 'Préparation :'],
    ['INGREDIENTES', 'Modo de preparo'],
    ['Ingrediënten', 'Bereidingswijze'],
    ['Składniki', 'Przygotowanie'],
  ])('knows the headings %s and %s', (first, second) => {
    expect(
      summarizeText(
        `Leek Soup\n${first}\n${SOUP_INGREDIENTS}\n${second}\n${SOUP_STEPS}`,
      ),
    ).toMatchObject({ ...SOUP, notes: '' });
  });

  test('joins hard-wrapped lines, also where one begins like a marker', () => {
    const text = [
      'Ingredients',
      '- 2 large onions, peeled and cut into',
      'thin rings',
      '- salt',
      'Method',
      '1. Slide the tray into an oven set to',
      '350. Bake until the onions are quite',
      'soft, then stir in the remaining dry',
      'ingredients.',
      '2. Serve.',
    ].join('\r\n');
    expect(summarizeText(text)).toMatchObject({
      ingredients: ['2 large onions, peeled and cut into thin rings', 'salt'],
      steps: [
        'Slide the tray into an oven set to 350. Bake until the onions are quite soft, then stir in the remaining dry ingredients.',
        'Serve.',
      ],
    });
  });

  test('reads components that each have ingredients and steps', () => {
    const text =
      'Tart\n\nFor the crust\n200 g flour\n100 g butter\n\nRub together and chill.\n\nFor the filling\n3 eggs\n200 ml cream\n\nWhisk, pour in and bake.';
    expect(summarizeText(text)).toMatchObject({
      ingredients: [
        '[For the crust] 200 g flour',
        '[For the crust] 100 g butter',
        '[For the filling] 3 eggs',
        '[For the filling] 200 ml cream',
      ],
      steps: ['Rub together and chill.', 'Whisk, pour in and bake.'],
    });
  });

  test('keeps the step numbers of the source', () => {
    const text =
      'Method\n1. Brown the beef.\n   - Turn it once.\n\nIt will spit.\n\n2. Simmer.\nTips\nUse chuck.\n3. Serve.';
    expect(summarizeText(text)).toMatchObject({
      steps: [
        'Brown the beef. Turn it once. It will spit.',
        'Simmer.',
        'Serve.',
      ],
      notes: 'Tips\nUse chuck.',
    });
  });

  test.each([
    'Process for 30 seconds',
    'Portion 2 tbsp of dough onto the tray',
    'Mix the dry ingredients: flour and salt',
  ])('reads %j as a step, although it resembles a label', step => {
    expect(
      summarizeText(
        `Buns\n\n2 cups flour\n1 tsp salt\n\n${step}\nBake for 20 minutes`,
      )?.steps,
    ).toEqual([step, 'Bake for 20 minutes']);
  });
});

describe('text around the recipe', () => {
  test.each([
    [
      'a message',
      'Hey Sam! Here is the one you asked for:',
      'Let me know how it goes!\nLove, Mom',
    ],
    [
      'a video description',
      'In this video I make the soup that gets me through the winter.\nMy pan: https://example.com/pan',
      '0:00 Intro\n1:20 Frying the leeks\nMy book is out now.\n#soup #leeks',
    ],
    [
      'a blog',
      'Jump to Recipe\nPrep Time 10 mins\n1x 2x 3x',
      'Nutrition\nCalories: 90kcal\n2 g protein',
    ],
  ])('moves the rest of %s to the notes', (_name, opening, closing) => {
    expect(
      summarizeText(
        `${opening}\n\nLeek Soup\n${SOUP_INGREDIENTS}\n\n${SOUP_STEPS}\n\n${closing}`,
      ),
    ).toMatchObject({
      ...SOUP,
      notes: `${opening}\n\n${closing}`,
    });
  });

  test.each([
    ['Soup\nServes 6 (3 ladles each)\n2 cups stock\nBoil it.', 6],
    ['Soup\nServings\n4\n2 cups stock\nBoil it.', 4],
    ['Soup\nPrep 5 min | Serves 2\n2 cups stock\nBoil it.', 2],
    ['Soup\nIngredients (for 3)\n2 cups stock\nBoil it.', 3],
    ['Soup (serves 8)\n2 cups stock\nBoil it.', 8],
    ['Soup\n2 cups stock\nBoil it. Serves 5.', 5],
    ['Soup\n2 portions salmon\n2 cups stock\nBoil it.', null],
  ])('finds the servings in %j', (text, expected) => {
    expect(parseRecipeText(text)?.listedServings).toBe(expected);
  });
});

describe('partial recipes', () => {
  test('reads one timed step under a title', () => {
    expect(parseRecipeText('Cake\nBake for 30 minutes')).toMatchObject({
      title: 'Cake',
      steps: [{ text: 'Bake for 30 minutes', durationMin: 30 }],
    });
  });

  test('reads ingredients without a title', () => {
    expect(summarizeText(SOUP_INGREDIENTS)).toMatchObject({
      title: '',
      ingredients: SOUP.ingredients,
      steps: [],
    });
  });

  test('reads a long title that opens with a verb', () => {
    const title = 'Stir Fry Noodles with Greens and Lime';
    expect(
      parseRecipeText(`${title}\nnoodles\n2 cups greens\nFry for 5 minutes.`)
        ?.title,
    ).toBe(title);
  });

  test.each(['Roast Chicken', '3 Bean Chili', '15-minute pasta'])(
    'reads %j as a title',
    title => {
      expect(
        summarizeText(`${title}\n${SOUP_INGREDIENTS}\n${SOUP_STEPS}`),
      ).toMatchObject({ ...SOUP, title });
    },
  );
});

describe('refusals', () => {
  test.each([
    'Are we still on for dinner at 7? I can bring 2 bottles of wine.\nSee you in 20 minutes',
    'Sign in\nEnter your email\nPassword\nCreate an account',
    'We use cookies\nWe and our 84 partners store information on your device.\nAccept all\nTurn off personalized ads.',
    'Why bread costs more\n\nFlour rose by 20 percent last year, bakers say.\n\nTake the case of one shop, where the oven runs all night.\n\nIt sells 300 loaves a day.',
    'Reset your router\nSteps\n1. Press the button for 10 seconds.\n2. Remove the cable.',
    'Packing list\n2 shirts\n3 socks\n1 hat',
    'Best pasta ever 😍 full recipe at https://example.com/pasta #pasta',
  ])('finds no recipe in %j', text => {
    expect(importRecipeText(text)).toEqual({ status: 'noRecipe' });
  });

  test.each([
    ['empty', ' \u00A0\r\n'],
    ['tooLong', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
    ['tooManyLines', '1 cup rice\n'.repeat(MAX_RECIPE_LINE_COUNT + 1)],
    ['tooManyLines', '1\n'.repeat(MAX_TEXT_LENGTH / 2)],
    ['parsed', '1 cup rice\n'.repeat(MAX_RECIPE_LINE_COUNT)],
  ])('reports %s', (status, text) => {
    expect(importRecipeText(text).status).toBe(status);
  });
});

describe('saved forms', () => {
  const text =
    'Crème Tart\nServes 4\n\nIngrédients\n- 1 cup crème fraîche\nFor the top:\n- 2 eggs\n\nMethod\n1. Whisk.\n2. Bake for 30 minutes.';

  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['non-breaking spaces', text.replaceAll(' ', '\u00A0')],
    ['tabs and doubled spaces', text.replaceAll(' ', '\t ')],
    ['decomposed accents', text.normalize('NFD')],
    ['a byte order mark', `\uFEFF${text}`],
    ['indentation', text.replace(/^/gm, '    ')],
    ['doubled line ends', text.replaceAll('\n', '\n\n')],
  ])('gives the same draft with %s', (_name, variant) => {
    expect(parseRecipeText(variant)).toEqual(parseRecipeText(text));
  });

  test('gives the same lines in capitals', () => {
    expect(
      JSON.stringify(summarizeText(text.toUpperCase())).toLowerCase(),
    ).toBe(JSON.stringify(summarizeText(text)).toLowerCase());
  });
});

describe('properties', () => {
  // Each @ becomes a unique word, which must be somewhere in the draft.
  const lineTemplates = fc.constantFrom(
    ...[
      '',
      '---',
      '▢',
      '2',
      'Step 2',
      'Ingredients',
      'Method:',
      'Notes',
      'Equipment',
      'Serves 4',
    ],
    ...[
      '@',
      '@ @:',
      'For the @',
      '## @',
      '**@**',
      '- @',
      '2 cups @',
      '• 1 @, @',
      '  @ and',
      '🍋 @ 🍋 @',
    ],
    ...[
      '1. Bake the @.',
      '2) Stir @. Chill @.',
      'Mix the @ for 5 minutes. It is @.',
      'Hi @!',
      '#@ #@',
      'Tip: @',
    ],
    ...[
      'Makes 12 @',
      'Ingredients for the @',
      'Method (@)',
      '@ Ingredients: 2 @, 1 @ Method: Fry @. #@',
      '[@](https://example.com/@)',
    ],
  );

  test('no word is dropped', () => {
    fc.assert(
      fc.property(
        fc.array(lineTemplates, { maxLength: 25, size: 'max' }),
        templates => {
          const words: string[] = [];
          const text = [...templates, 'Ingredients', '1 cup rice']
            .join('\n')
            .replace(/@/g, () => {
              words.push(`zq${words.length.toString(36)}z`);
              return words.at(-1) ?? '';
            });
          const draftText = JSON.stringify(summarizeText(text));
          expect(words.filter(word => !draftText.includes(word))).toEqual([]);
        },
      ),
    );
  });

  test('any text gives null or a draft with no empty line', () => {
    const fragments = fc.oneof(
      lineTemplates,
      fc.string({ unit: 'binary' }),
      fc.constant('\n'),
    );
    fc.assert(
      fc.property(
        fc.array(fragments, { maxLength: 40, size: 'max' }),
        parts => {
          const draft = summarizeText(parts.join(''));
          expect([
            ...(draft?.ingredients ?? []),
            ...(draft?.steps ?? []),
          ]).not.toContain('');
        },
      ),
    );
  });
});
