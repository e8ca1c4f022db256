import fc from 'fast-check';
import type { RecognizedLine, RecognizedPage } from '../recognition';
import { parseRecognizedPages } from './parseRecognizedPages';

const CHARACTER_WIDTH = 20;
const ROW_HEIGHT = 50;

function buildLine(
  text: string,
  row: number,
  left = 50,
  confidence = 0.95,
): RecognizedLine {
  return {
    text,
    confidence,
    frame: {
      left,
      top: row * ROW_HEIGHT,
      width: text.length * CHARACTER_WIDTH,
      height: 40,
    },
  };
}

const buildColumn = (texts: string[], firstRow = 6, left = 50) =>
  texts.map((text, index) => buildLine(text, firstRow + index, left));
const buildPage = (lines: RecognizedLine[]): RecognizedPage => ({
  width: 1000,
  height: 2000,
  lines,
});

function summarizePages(...pages: RecognizedLine[][]) {
  const draft = parseRecognizedPages(pages.map(buildPage));
  return (
    draft && {
      ...draft,
      ingredients: draft.ingredients.map(line => line.text),
      steps: draft.steps.map(step => step.text),
    }
  );
}

const INGREDIENTS = ['2 leeks', '4 cups stock', '1 tsp salt', '1 cup cream'];
const STEPS = ['Fry the leeks in butter until soft.', 'Simmer for 20 minutes.'];
const SOUP = {
  title: 'Leek Soup',
  ingredients: INGREDIENTS,
  steps: STEPS,
  listedServings: null,
  notes: '',
};
const SOUP_TEXTS = ['Leek Soup', ...INGREDIENTS, ...STEPS];

describe('reading order', () => {
  test('does not depend on the order of the recognized lines', () => {
    const lines = buildColumn(SOUP_TEXTS);
    fc.assert(
      fc.property(
        fc.shuffledSubarray(lines, { minLength: lines.length }),
        shuffledLines => {
          expect(summarizePages(shuffledLines)).toEqual(SOUP);
        },
      ),
    );
  });

  test.each([
    [
      'two columns of ingredients above the steps',
      [
        buildLine('Leek Soup', 6, 400),
        ...buildColumn(INGREDIENTS.slice(0, 2), 7),
        ...buildColumn(INGREDIENTS.slice(2), 7, 500),
        ...buildColumn(STEPS, 10),
      ],
    ],
    [
      'ingredients beside the steps',
      [
        buildLine('Leek Soup', 6),
        ...buildColumn(INGREDIENTS, 8),
        ...buildColumn(
          ['Fry the leeks in butter', 'until soft.', 'Simmer for 20 minutes.'],
          8,
          450,
        ),
      ],
    ],
    [
      'a table of amounts and names',
      [
        buildLine('Leek Soup', 6),
        ...buildColumn(['2', '4 cups', '1 tsp', '1 cup'], 7),
        ...buildColumn(['leeks', 'stock', 'salt', 'cream'], 7, 400),
        ...buildColumn(STEPS, 12),
      ],
    ],
  ])('reads %s', (_name, lines) => {
    expect(summarizePages(lines)).toEqual(SOUP);
  });

  test.each([0.18, -0.18])('reads lines written at a slope of %d', slope => {
    const lines = buildColumn([
      ...SOUP_TEXTS,
      'Stir.',
      'Ladle into warm bowls and add pepper.',
    ]).map(line => {
      const rise = slope * line.frame.width;
      return {
        ...line,
        frame: {
          ...line.frame,
          top: line.frame.top + Math.min(0, rise),
          height: line.frame.height + Math.abs(rise),
        },
      };
    });
    expect(summarizePages(lines)).toEqual({
      ...SOUP,
      steps: [...STEPS, 'Stir.', 'Ladle into warm bowls and add pepper.'],
    });
  });

  test('gives a wrapped step one region and the Check of either line', () => {
    const lines = [
      ...buildColumn(['Leek Soup', ...INGREDIENTS]),
      buildLine('Fry the leeks in butter', 12),
      buildLine('until soft.', 13, 50, 0.3),
    ];
    const { steps } =
      parseRecognizedPages([buildPage([]), buildPage(lines)]) ?? {};
    expect(steps).toMatchObject([
      {
        text: STEPS[0],
        checkFlag: true,
        checkReason: 'lowConfidence',
        sourceRegion: {
          imageIndex: 1,
          left: 0.05,
          top: 0.3,
          width: expect.closeTo(0.46),
          height: expect.closeTo(0.045),
        },
      },
    ]);
  });
});

describe('screenshots', () => {
  test('drops the status bar', () => {
    const statusBar = [buildLine('9:41', 1), buildLine('ill 5G 82', 1, 750)];
    expect(summarizePages([...statusBar, ...buildColumn(SOUP_TEXTS)])).toEqual(
      SOUP,
    );
  });

  test.each([
    ['no overlap', 3, 3],
    ['an overlap', 5, 2],
    ['an overlap of one long line', 6, 5],
    ['the same content', 7, 0],
  ])('joins two pages with %s', (_name, endIndex, startIndex) => {
    expect(
      summarizePages(
        buildColumn(SOUP_TEXTS.slice(0, endIndex)),
        buildColumn(SOUP_TEXTS.slice(startIndex)),
      ),
    ).toEqual(SOUP);
  });

  test('replaces a line that the edge of a screenshot cut through', () => {
    const firstPage = [
      ...buildColumn(SOUP_TEXTS.slice(0, 4)),
      buildLine('1 cun craam', 10, 50, 0.3),
    ];
    expect(summarizePages(firstPage, buildColumn(SOUP_TEXTS.slice(2)))).toEqual(
      SOUP,
    );
  });

  test('keeps an ingredient that the recipe lists twice', () => {
    const summary = summarizePages(
      buildColumn(['Tart', '2 cups flour', '1 tsp salt', '1 egg']),
      buildColumn(['1 cup cream', '1 tsp salt', '3 pears']),
    );
    expect(summary?.ingredients).toEqual([
      '2 cups flour',
      '1 tsp salt',
      '1 egg',
      '1 cup cream',
      '1 tsp salt',
      '3 pears',
    ]);
  });

  test('moves a toolbar that every page shows to the notes', () => {
    const toolbar = buildLine('example.com', 38, 400);
    expect(
      summarizePages(
        [...buildColumn(SOUP_TEXTS.slice(0, 3)), toolbar],
        [...buildColumn(SOUP_TEXTS.slice(3)), toolbar],
      ),
    ).toEqual({ ...SOUP, notes: 'example.com' });
  });
});

describe('Check lines', () => {
  const parseIngredientLine = (text: string, confidence?: number, row = 8.5) =>
    parseRecognizedPages([
      buildPage([
        ...buildColumn(SOUP_TEXTS.slice(0, 3), 5),
        buildLine(text, row, 50, confidence),
        ...buildColumn(SOUP_TEXTS.slice(3), 9.5),
      ]),
    ])?.ingredients[2];

  test.each([
    'l/2 cup milk',
    '21/2 c. milk',
    'l cup milk',
    '1% cups milk',
    'V2 cup milk',
    '25O g rice',
    '8 0z rice',
  ])('suspects the amount in %j', text => {
    expect(parseIngredientLine(text)).toMatchObject({
      text,
      checkFlag: true,
      checkReason: 'suspectAmount',
    });
  });

  test.each([
    '2 1/2 c. milk',
    '1/2 cup 2% milk',
    '1 l milk',
    '10 oz rice',
    '400 g 00 flour',
  ])('accepts %j', text => {
    expect(parseIngredientLine(text)).toMatchObject({ text, checkFlag: false });
  });

  test.each([
    ['smdg fl ur', 0.3, 'lowConfidence'],
    ['2 cups fl¬§r', 0.9, 'unrecognizedLine'],
  ])('flags %j at a confidence of %d', (text, confidence, checkReason) => {
    expect(parseIngredientLine(text, confidence)).toMatchObject({
      text,
      checkFlag: true,
      checkReason,
    });
  });

  test('turns text with no structure into Check lines', () => {
    const check = {
      checkFlag: true,
      checkReason: 'unrecognizedLine',
      sourceRegion: { imageIndex: 0 },
    };
    expect(
      parseRecognizedPages([
        buildPage(
          buildColumn(['Aunt Bea', 'the usual way, as on every other Sunday']),
        ),
      ]),
    ).toMatchObject({
      ingredients: [{ text: 'Aunt Bea', ...check }],
      steps: [{ text: 'the usual way, as on every other Sunday', ...check }],
    });
  });
});

test.each([[[]], [[buildPage([])]], [[buildPage([buildLine(' — ', 9)])]]])(
  'returns null when no text was recognized',
  pages => {
    expect(parseRecognizedPages(pages)).toBeNull();
  },
);

test('any recognizer output gives lines with regions inside their images', () => {
  const coordinate = fc.integer({ min: -100, max: 2500 });
  const size = fc.nat(1500);
  const line = fc.record({
    text: fc.oneof(
      fc.constantFrom(...SOUP_TEXTS, '9:41', '2', 'Method'),
      fc.string({ unit: 'binary' }),
    ),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    frame: fc.record({
      left: coordinate,
      top: coordinate,
      width: size,
      height: size,
    }),
  });
  const page = fc.record({ width: size, height: size, lines: fc.array(line) });
  fc.assert(
    fc.property(fc.array(page, { maxLength: 4 }), pages => {
      const draft = parseRecognizedPages(pages);
      for (const { sourceRegion } of [
        ...(draft?.ingredients ?? []),
        ...(draft?.steps ?? []),
      ]) {
        const {
          imageIndex = NaN,
          left = NaN,
          top = NaN,
          width = NaN,
          height = NaN,
        } = sourceRegion ?? {};
        expect(pages[imageIndex]).toBeDefined();
        expect(Math.min(left, top, width, height)).toBeGreaterThanOrEqual(0);
        expect(Math.max(left + width, top + height)).toBeLessThan(1.001);
      }
    }),
  );
});
