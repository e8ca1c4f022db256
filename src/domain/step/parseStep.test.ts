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
  ['Brown 5 minutes. You can now simmer it for 1 hour.', [5, 60]],
  [
    'Sear 4 minutes. For a silky sauce, add cream and simmer 10 minutes.',
    [4, 10],
  ],
  ['Bake 30 minutes. Do not open the door, and leave for 1 hour.', [30, 60]],
  ['Add the pasta. If you like it firm, cook 8 minutes.', [8]],
  ['Leave for three-quarters of an hour.', [45]],
  ['Roast 20 minutes, toss, and roast another 15.', [20, 15]],
  ['Bake for 20 minutes, rotate the pan, and bake for 10 more.', [20, 10]],
  ['Fry on both sides for 2 minutes each.', [2, 2]],
  ['With 10 minutes to go, add the cheese.', []],
  ['Simmer 2 hours. You can also pressure cook it for 35 minutes.', [120]],
  ['Roast 25 minutes. You could grill them for 10 minutes instead.', [25]],
  ['Oven: bake for 25 minutes. Air fryer: cook for 12 minutes.', [25]],
  ['Spread the frosting. If it is too soft, chill it for 30 minutes.', []],
  ['Check the center. If needed, bake 5 minutes more.', []],
  ['If using wooden skewers, soak them for 30 minutes.', [30]],
  ['Serve at once, or keep warm in a low oven for up to 1 hour.', []],
  ['Serve immediately or refrigerate for up to 2 hours.', []],
  ['Bake 20 to 25 minutes. I baked mine for 22 minutes.', [25]],
  [
    'Bake 20 minutes, turn, and bake 20 minutes more. The total baking time is 40 minutes.',
    [20, 20],
  ],
  ["Whisk for 2 minutes. Don't let it sit for 10 minutes.", [2]],
  ['By now the squash has roasted for 40 minutes; take it out.', []],
  ['When the 20 minutes are up, remove the lid.', []],
  ['Reheat leftovers in the microwave for 2 minutes.', []],
  ['Serve hot. Reheat in a 350°F oven for 10 minutes.', []],
  ['To heat from frozen, bake for 30 minutes.', []],
  [
    'Cover with foil. Make-ahead: refrigerate up to 2 days and let stand 1 hour before baking.',
    [],
  ],
  ['Freeze for 3 months; thaw overnight before using.', []],
  ['Tip: soak the onion for 10 minutes to tame it.', []],
  ['Top with a six-minute egg.', []],
  ['Serve with my 30 minute dinner rolls.', []],
  ['Marinate a minimum of 30 minutes and a maximum of 4 hours.', [30]],
  ['Rest for at least 20 minutes, preferably 1 hour.', [20]],
  ['Cool for 3 hours. I like to chill it overnight.', [180]],
  ['Roast 30 minutes. During this time, fry the bacon for 6 minutes.', [30]],
  [
    'Boil the pasta for 10 minutes; meanwhile, fry the garlic for 2 minutes.',
    [10],
  ],
  ['While the rice cooks for 20 minutes, slice the scallions.', []],
  ['Rest 1 hour, or ideally refrigerate overnight.', [60]],
  ['Chill 6 hours. For a same-day version, rest 30 minutes.', [360]],
  ['Fry until pink on each side, about 6 minutes total.', [6]],
  ['It needs about 10 minutes of cooking.', [10]],
  ['Sear 5 minutes. In a slow cooker, cook for 6 hours.', [5, 360]],
  ['Simmer 1 hour. In an Instant Pot, cook for 20 minutes.', [60]],
  [
    'Simmer 1 hour. Using a pressure cooker, cook 20 minutes. Let the pressure release for 10 minutes. Cool 5 minutes.',
    [60, 5],
  ],
  ['Bake 30 minutes. In an air fryer, cook for 12 minutes.', [30]],
  ['Boil 20 minutes. In an air fryer, cook for 12 minutes.', [20, 12]],
  ['Bake 30 minutes. In the microwave, melt the jam for 1 minute.', [30, 1]],
  ['Make ahead: marinate the tofu for 2 hours.', [120]],
  ['Make ahead: the batter can wait a day. Bake for 25 minutes.', [25]],
  ['Make ahead: the pie can be frozen. Reheat for 25 minutes.', []],
  ['Make ahead: chill up to 2 days. Bake for 25 minutes.', []],
  ['Serve cold. Refrigerate for 2 hours first.', [120]],
  ['Serve cold. Refrigerate any extra within 2 hours.', []],
  ['Serve warm. Freeze for 1 hour, then move to a bag.', []],
  ['Fry 5 minutes, then add 2 more.', [5]],
  [
    'Bake 15 minutes, then turn the oven to 350°F and bake 30 minutes.',
    [15, 30],
  ],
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
  ['Leave in the fridge until the next day.', { requiresAdvancePrep: true }],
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
