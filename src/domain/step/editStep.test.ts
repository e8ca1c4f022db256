import type { Step } from '../recipe/types';
import {
  acceptSuggestedDuration,
  canConfirmStep,
  parseStep,
  setAdditionalTaskDuration,
  setOvenUse,
  setStepDuration,
  setStepText,
} from '.';

function createStep(text: string, overrides: Partial<Step> = {}): Step {
  return {
    ...parseStep(text),
    id: 'step',
    text,
    timeConfirmed: false,
    ...overrides,
  };
}

describe('setStepDuration', () => {
  test('leaves one timer of the new length', () => {
    expect(
      setStepDuration(
        createStep('Simmer 20 minutes, then cool 5 minutes.'),
        30,
      ),
    ).toMatchObject({
      durationMin: 30,
      durationSource: 'user',
      timers: [{ durationSec: 1800 }],
    });
  });

  test.each([
    [-5, 0],
    [2.2, 3],
    [5000, 1440],
    [NaN, null],
  ])('clamps %d', (requested, expected) => {
    expect(setStepDuration(createStep('Stir.'), requested).durationMin).toBe(
      expected,
    );
  });

  test('resolves an overnight Check, also without a duration', () => {
    expect(setStepDuration(createStep('Soak overnight.'), null)).toMatchObject({
      checkFlag: false,
      requiresAdvancePrep: true,
    });
  });

  test('keeps the Check of a low-confidence line', () => {
    expect(
      setStepDuration(
        createStep('Soak overnight.', { checkReason: 'lowConfidence' }),
        60,
      ).checkFlag,
    ).toBe(true);
  });

  test('requires a duration for a per-weight step', () => {
    const timed = setStepDuration(
      createStep('Roast 15 minutes per pound.'),
      90,
    );
    expect([canConfirmStep(timed), timed.checkFlag]).toEqual([true, false]);
    const cleared = setStepDuration({ ...timed, timeConfirmed: true }, null);
    expect([
      canConfirmStep(cleared),
      cleared.checkFlag,
      cleared.timeConfirmed,
    ]).toEqual([false, true, false]);
  });
});

test('setAdditionalTaskDuration leaves the preheat unchanged', () => {
  expect(
    setAdditionalTaskDuration(
      createStep('Preheat the oven. Peel the apples.'),
      12,
    ),
  ).toMatchObject({
    durationMin: 15,
    additionalTask: { durationMin: 12 },
  });
});

test.each([
  [
    'Soak overnight.',
    {
      durationMin: 480,
      durationSource: 'estimate',
      timeConfirmed: true,
      checkFlag: false,
    },
  ],
  [
    'Bake 30 minutes.',
    { durationMin: 30, durationSource: 'recipe', timeConfirmed: true },
  ],
  [
    'Roast 15 minutes per pound.',
    { durationMin: null, timeConfirmed: false, checkFlag: true },
  ],
])('acceptSuggestedDuration confirms %s where it can', (text, expected) => {
  expect(acceptSuggestedDuration(createStep(text))).toMatchObject(expected);
});

describe('setStepText', () => {
  const editedStep: Step = {
    ...setStepDuration(createStep('Bake the cake 30 minutes.'), 35),
    kind: 'active',
    overlapsPreviousStep: true,
    ovenTemperatureF: 350,
    timeConfirmed: true,
  };

  test('keeps choices and confirmation while the times are unchanged', () => {
    expect(setStepText(editedStep, 'Bake the pie 30 minutes.')).toMatchObject({
      label: 'Bake pie',
      durationMin: 35,
      timers: [{ label: 'Bake pie', durationSec: 2100 }],
      kind: 'active',
      overlapsPreviousStep: true,
      ovenTemperatureF: 350,
      timeConfirmed: true,
    });
  });

  test('unconfirms when a time changes', () => {
    expect(setStepText(editedStep, 'Bake the cake 45 minutes.')).toMatchObject({
      durationMin: 45,
      durationSource: 'recipe',
      timeConfirmed: false,
    });
  });

  test('raises a Check for a new overnight time', () => {
    expect(setStepText(editedStep, 'Chill overnight.')).toMatchObject({
      checkFlag: true,
      checkReason: 'advancePrep',
    });
  });

  test('resolves the Check of a low-confidence line', () => {
    const step = createStep('Bakc 30 minutes.', {
      checkFlag: true,
      checkReason: 'lowConfidence',
    });
    expect(setStepText(step, 'Bake 30 minutes.').checkFlag).toBe(false);
  });
});

describe('oven use', () => {
  test('rewording keeps an oven use that the text does not state', () => {
    const step = createStep('Cook for 2 hours.', {
      usesOven: true,
      ovenTemperatureF: 300,
    });
    expect(setStepText(step, 'Cover and cook for 3 hours.')).toMatchObject({
      usesOven: true,
      ovenTemperatureF: 300,
    });
  });

  test('rewording keeps a step out of the oven', () => {
    const step = setOvenUse(createStep('Roast at 400°F for 1 hour.'), false);
    expect(setStepText(step, 'Roast well at 400°F for 1 hour.')).toMatchObject({
      usesOven: false,
      ovenTemperatureF: null,
    });
  });

  test('in a preheat step the switch sets the other work and keeps the temperature', () => {
    const step = createStep('Preheat the oven to 400°F. Bake for 1 hour.');
    expect(setOvenUse(step, false)).toMatchObject({
      usesOven: true,
      ovenTemperatureF: 400,
      additionalTask: { usesOven: false },
    });
  });
});
