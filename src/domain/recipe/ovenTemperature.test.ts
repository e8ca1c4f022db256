import { formatOvenTemperature } from './ovenTemperature';

test.each([
  [425, 'Preheat the oven to 425°F.', '425°F'],
  [356, 'Heat oven to 180C/160C fan.', '180°C'],
  [350, 'Bake at 350°F (175°C).', '350°F'],
  [350, 'Bake at 350.', '350°F'],
])('%i°F in "%s" is displayed as %s', (temperatureF, text, expected) => {
  expect(formatOvenTemperature(temperatureF, [{ text }])).toBe(expected);
});
