import {
  applyActions,
  buildBakeStep,
  buildCookingMealFromSteps,
  buildFryStep,
  buildMealFromSteps,
  buildPreheatStep,
  buildPrepStep,
  buildSimmerStep,
  getTimeAt,
} from '../../../test/builders/meal';
import { findConflicts, setKitchen } from '.';

const buildOvenDish = (ovenTemperatureF: number | null) => [
  buildBakeStep(30, { ovenTemperatureF }),
];

test.each([
  ['two active steps', 1, [[buildFryStep(10)], [buildPrepStep(5)]], ['hands']],
  [
    'two active steps and two cooks',
    2,
    [[buildFryStep(10)], [buildPrepStep(5)]],
    [],
  ],
  [
    'three active steps and two cooks',
    2,
    [[buildFryStep(5)], [buildFryStep(5)], [buildFryStep(5)]],
    ['hands'],
  ],
  [
    'an active step beside a hands-off step',
    1,
    [[buildFryStep(10)], [buildSimmerStep(10)]],
    [],
  ],
  [
    'adjacent active steps',
    1,
    [[buildFryStep(10), buildSimmerStep(5)], [buildPrepStep(5)]],
    [],
  ],
  [
    'a zero-length step',
    1,
    [[buildPrepStep(null), buildSimmerStep(5)], [buildFryStep(10)]],
    [],
  ],
  ['temperatures 25°F apart', 1, [buildOvenDish(350), buildOvenDish(375)], []],
  [
    'temperatures 26°F apart',
    1,
    [buildOvenDish(350), buildOvenDish(376)],
    ['ovens'],
  ],
  [
    'three temperatures that span 50°F',
    1,
    [350, 375, 400].map(buildOvenDish),
    ['ovens'],
  ],
  ['the same three in two ovens', 2, [350, 375, 400].map(buildOvenDish), []],
  ['an unknown temperature', 1, [buildOvenDish(null), buildOvenDish(450)], []],
  [
    'two preheats to one temperature',
    1,
    [
      [buildPreheatStep(15), buildBakeStep(20)],
      [buildPreheatStep(15), buildBakeStep(25)],
    ],
    [],
  ],
  [
    'two temperatures within one dish',
    1,
    [
      [
        buildBakeStep(30),
        buildBakeStep(10, {
          ovenTemperatureF: 450,
          overlapsPreviousStep: true,
        }),
      ],
      buildOvenDish(350),
    ],
    [],
  ],
])('%s', (_, capacity, stepLists, expectedKinds) => {
  const meal = setKitchen(buildMealFromSteps(...stepLists), {
    cookCount: capacity,
    ovenCount: capacity,
  });
  expect(findConflicts(meal).map(conflict => conflict.kind)).toEqual(
    expectedKinds,
  );
});

test('a preheat occupies the oven', () => {
  const meal = buildMealFromSteps(
    [
      buildPreheatStep(15, { ovenTemperatureF: 450 }),
      buildBakeStep(10, { ovenTemperatureF: 450 }),
    ],
    [buildBakeStep(30), buildPrepStep(20)],
  );
  expect(findConflicts(meal)).toMatchObject([
    {
      kind: 'ovens',
      start: getTimeAt(-25),
      end: getTimeAt(-20),
      temperaturesF: [350, 450],
      entries: [
        { step: { label: 'Preheat oven' } },
        { step: { label: 'Bake pie' } },
      ],
    },
  ]);
});

test.each(['startStep', 'completeStep', 'skipStep'] as const)(
  'an early %s removes a conflict',
  type => {
    const meal = buildCookingMealFromSteps(
      [buildFryStep(10)],
      [buildFryStep(5)],
    );
    const stepId = meal.steps[0]!.id;
    expect(
      findConflicts(applyActions(meal, [[-15, { type, stepId }]])),
    ).toEqual([]);
  },
);
