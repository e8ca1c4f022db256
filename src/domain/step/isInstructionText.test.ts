import { isInstructionText } from '.';

test.each([
  'Mix everything.',
  'In a large bowl, whisk the eggs',
  'Gently fold in the cream',
  'Butter the dish',
  '• Brown the beef',
  'Heat oil',
])('accepts %s', text => {
  expect(isInstructionText(text)).toBe(true);
});

test.each([
  '2 cups flour',
  'Brown sugar',
  'Salt and pepper',
  'Juice of 1 lemon',
  'Oil for frying',
  'Pinch of salt',
  'To serve',
  'Lemon cake',
  '',
])('rejects %s', text => {
  expect(isInstructionText(text)).toBe(false);
});
