import { parseStep } from '.';

function summarizeStep(text: string) {
  const step = parseStep(text);
  return { ...step, timersSec: step.timers.map(timer => timer.durationSec) };
}

test.each<[string, object]>([
  [
    'Bake for 30 minutes.',
    { durationMin: 30, kind: 'handsOff', timersSec: [1800], checkFlag: false },
  ],
  [
    'Roast the squash 25 to 30 minutes.',
    { durationMin: 30, timersSec: [1800] },
  ],
  ['Simmer 8–10 min.', { durationMin: 10 }],
  ['Braise 2 hours and 15 minutes.', { durationMin: 135, timersSec: [8100] }],
  ['Bake 1 hr 15 min.', { durationMin: 75 }],
  ['Roast for 1 1/4 hours.', { durationMin: 75 }],
  ['Proof 1.5 h.', { durationMin: 90 }],
  ['Leave to stand for half an hour.', { durationMin: 30, kind: 'handsOff' }],
  ['Cook ten minutes more.', { durationMin: 10 }],
  ['Blanch 45 sec.', { durationMin: 1, timersSec: [45] }],
  [
    'Simmer 20 minutes, then cool 1 hour.',
    { durationMin: 80, timersSec: [1200, 3600] },
  ],
  [
    'Bake at 325 to 350°F for 40 to 45 minutes.',
    { durationMin: 45, timersSec: [2700] },
  ],
  [
    'Sear the steaks 3 minutes per side.',
    { durationMin: 6, kind: 'active', timersSec: [180, 180] },
  ],
  ['Simmer for 1 hour, stirring every 10 minutes.', { durationMin: 60 }],
  ['Bake 50 minutes, uncovering for the last 10 minutes.', { durationMin: 50 }],
  ['Steam for 12 minutes, or microwave for 5 minutes.', { durationMin: 12 }],
  [
    'Chill for at least 30 minutes and up to 2 days.',
    { durationMin: 30, checkFlag: false },
  ],
  [
    'Serve warm. Leftovers keep for 3 days.',
    { durationMin: null, checkFlag: false },
  ],
  ['Marinate overnight.', { durationMin: null, checkFlag: true }],
  [
    'Roast the turkey 13 minutes per pound.',
    { durationMin: null, checkFlag: true },
  ],
  ['Thaw in the fridge for 3 days.', { durationMin: null, checkFlag: true }],
  ['Stir in the 5-minute oats.', { durationMin: null }],
  ['Knead for 10 minutes.', { durationMin: 10, kind: 'active' }],
  [
    'Peel and dice the carrots.',
    { durationMin: null, kind: 'active', checkFlag: false },
  ],
  ['Preheat the oven to 350°F.', { durationMin: 15, kind: 'preheat' }],
  ['Heat oven to 220C/200C fan/gas 7.', { durationMin: 20, kind: 'preheat' }],
  [
    'Bake in the preheated oven for 25 minutes.',
    { durationMin: 25, kind: 'handsOff' },
  ],
])('parses %s', (text, expected) => {
  expect(summarizeStep(text)).toMatchObject(expected);
});

test.each<[string, number[]]>([
  ['Bake 30 minutes or until golden, then cool 10 minutes.', [30, 10]],
  ['Fry 5 minutes, add wine or stock and simmer 10 minutes.', [5, 10]],
  ['Cook on high 4 hours or on low 8 hours.', [240]],
  ['Cook 8 hours on low (4 hours on high).', [480]],
  ['Boil 6 minutes for soft yolks and 10 minutes for firm ones.', [6]],
  ['Bake 25 minutes. For minis, bake 12 minutes.', [25]],
  ['Bake 25 minutes. If it is still pale, bake 5 minutes more.', [25]],
  ['Bake 20 minutes, then 10 minutes more without the foil.', [20, 10]],
  ['Grill 4 minutes per side, about 8 minutes total.', [4, 4]],
  ['Cook each side for 2 minutes.', [2, 2]],
  ['Brown on both sides, about 6 minutes.', [6]],
  ['Roast 40 minutes, turning after 20 minutes.', [40]],
  ['Roast 1 hour (15 minutes per pound).', [60]],
  ['Roast 15 minutes per pound, about 3 hours.', [180]],
  ['Fry the leftover rice for 5 minutes.', [5]],
  ['Rest 10 minutes before slicing.', [10]],
  ['Rest 10 minutes. Store for up to 4 days.', [10]],
  ['Chill 2 hours or overnight.', [120]],
  ['Chill overnight or for at least 4 hours.', [240]],
  ['Chill 2 hours to 2 days.', [120]],
  ['Simmer 20 minutes. Meanwhile, toast the nuts for 5 minutes.', [20]],
  ['Let rise for 2 hours. Takes about 2 hours in winter.', [120]],
  ['Set a timer for 30 minutes and rest the dough for 30 minutes.', [30]],
  ['Cook the pasta 2 minutes less than the box says.', []],
  ['Microwave in 30 second bursts.', []],
  ['Once the beans have soaked for 2 hours, drain them.', []],
  ['About 10 minutes before serving, add the peas.', []],
  ['The sauce can be made 2 days ahead.', []],
  ['Freeze for up to 3 months.', []],
  ['Eat it in a day or two.', []],
  ['To reheat, bake for 15 minutes.', []],
  ['Stir the overnight oats.', []],
  ['Use 5 minute oats.', []],
])('sets the timers of %s', (text, expectedMinutes) => {
  expect(summarizeStep(text)).toMatchObject({
    timersSec: expectedMinutes.map(minutes => minutes * 60),
    checkFlag: false,
  });
});

test('names each timer and marks the flip and the reminder', () => {
  expect(
    parseStep('Sear the steaks 3-4 minutes a side, then rest 5 minutes.')
      .timers,
  ).toEqual([
    {
      label: 'Sear steaks',
      durationSec: 240,
      reminderSec: 180,
      endsWithFlip: true,
    },
    {
      label: 'Sear steaks',
      durationSec: 240,
      reminderSec: 180,
      endsWithFlip: false,
    },
    {
      label: 'Rest steaks',
      durationSec: 300,
      reminderSec: null,
      endsWithFlip: false,
    },
  ]);
});

test.each<[string, object]>([
  [
    'Soak the beans overnight.',
    { requiresAdvancePrep: true, suggestedDurationMin: 480 },
  ],
  [
    'Brine for 48 hours.',
    { requiresAdvancePrep: true, suggestedDurationMin: null },
  ],
  [
    'Roast 20 minutes per 500 g plus 20 minutes.',
    { requiresDuration: true, suggestedDurationMin: null },
  ],
  [
    'Preheat the oven to 325°F. Roast 15 minutes a pound.',
    { requiresDuration: true, kind: 'handsOff' },
  ],
])('flags %s', (text, expected) => {
  expect(parseStep(text)).toMatchObject({
    ...expected,
    checkFlag: true,
    durationMin: null,
    timers: [],
  });
});

test.each<[string, object]>([
  [
    'Pre-heat oven to 425°F.',
    {
      durationMin: 20,
      durationSource: 'estimate',
      usesOven: true,
      usesHeat: false,
    },
  ],
  [
    'Set the oven to gas mark 4.',
    { durationMin: 15, ovenTemperatureF: 350, additionalTask: null },
  ],
  [
    'Preheat the oven for 30 minutes.',
    { durationMin: 30, durationSource: 'recipe' },
  ],
  [
    'Preheat the grill to 450°F.',
    { durationMin: 15, usesOven: false, ovenTemperatureF: null },
  ],
  [
    'Preheat the oven to 350°F and grease a pan.',
    { additionalTask: { label: 'Grease pan', durationMin: 2 } },
  ],
  [
    'Preheat the oven to 400°F. Roast the beets for 45 minutes.',
    {
      durationMin: 15,
      timers: [],
      additionalTask: { durationMin: 45, usesOven: true },
    },
  ],
])('reads the preheat in %s', (text, expected) => {
  expect(parseStep(text)).toMatchObject({ ...expected, kind: 'preheat' });
});

test.each<[string, number | null]>([
  ['Bake at 375 for 20 minutes.', 375],
  ['Bake at 180°C (350°F).', 350],
  ['Bake at 200 ºC.', 392],
  ['Roast at 180C fan.', 392],
  ['Roast at 200C/fan 180C/gas 6.', 392],
  ['Roast at 325°F until a thermometer reads 175°F.', 325],
  ['Bake until the center reaches 200°F.', null],
  ['Heat the oil to 350°F.', null],
])('reads the oven temperature of %s', (text, expected) => {
  expect(parseStep(text).ovenTemperatureF).toBe(expected);
});

test.each([
  ['Put the tray in the oven for 20 minutes.', 'handsOff', true, true],
  ['Remove from the oven and cool for 10 minutes.', 'handsOff', false, false],
  ['Heat a Dutch oven over medium heat.', 'active', true, false],
  ['Simmer 5 minutes, whisking constantly.', 'active', true, false],
  ['Cover and cook for 10 minutes.', 'handsOff', true, false],
  ['Mix the flour, brown sugar and warm water.', 'active', false, false],
])(
  'reads the kind, heat and oven use of %s',
  (text, kind, usesHeat, usesOven) => {
    expect(parseStep(text)).toMatchObject({ kind, usesHeat, usesOven });
  },
);

test.each([
  ['Meanwhile, chop the herbs.', true],
  ['In the meantime, make the dressing.', true],
  ['While the rice cooks, fry the eggs.', true],
  ['As the potatoes roast, mix the dip.', true],
  ['Slice the bread while the soup simmers.', true],
  ['While whisking, pour in the oil.', false],
  ['While still warm, glaze the buns.', false],
  ['Boil the pasta. Meanwhile, grate the cheese.', false],
])('reads the overlap of %s', (text, expected) => {
  expect(parseStep(text).overlapsPreviousStep).toBe(expected);
});

test.each([
  ['Roast the chicken thighs for 40 minutes.', 'Roast chicken'],
  ['In a large pot, boil the potatoes until tender.', 'Boil potatoes'],
  ['In a large bowl whisk eggs and milk.', 'Whisk eggs'],
  ['Add the onion and cook until soft, about 5 minutes.', 'Cook onion'],
  ['Cover and let the dough rise for 1 hour.', 'Let dough rise'],
  ['Put the salad in the fridge for 20 minutes.', 'Chill salad'],
  ['Toast the farro.', 'Toast farro'],
  ['Cook until golden.', 'Cook'],
  ['Die Kartoffeln in einem Topf 20 Minuten kochen.', 'Die kartoffeln'],
  ['', 'Next step'],
])('labels %s', (text, expected) => {
  expect(parseStep(text).label).toBe(expected);
});

test.each<[string, number | null]>([
  ['Peel and dice the carrots.', 5],
  ['Bake until golden.', 15],
  ['Rest for a few minutes.', 3],
  ['Chill until ready to serve.', 1],
  ['Make the sauce:', null],
  ['Serve and enjoy!', null],
])('estimates %s', (text, expected) => {
  expect(parseStep(text)).toMatchObject({
    durationMin: null,
    suggestedDurationMin: expected,
  });
});
