import {
  buildMealFromSteps,
  buildPrepStep,
  getTimeAt,
} from '../../../test/builders/meal';
import { getPlanWarnings } from '.';
import { moveStep } from './plan';
import { getDishWait } from './waiting';

const plannedMeal = buildMealFromSteps([
  buildPrepStep(10),
  buildPrepStep(null),
]);
const meal = {
  ...plannedMeal,
  steps: [
    moveStep(plannedMeal.steps[0]!, getTimeAt(-160)),
    plannedMeal.steps[1]!,
  ],
};

test('the wait before a closing step of zero length is before serving', () => {
  expect(getDishWait(meal, meal.dishes[0]!, 0)).toEqual({
    totalMin: 150,
    beforeServingMin: 150,
  });
});

test('a closing step of zero length does not hide a long wait', () => {
  expect(getPlanWarnings(meal, 0)).toMatchObject([
    { type: 'longWait', waitMin: 150 },
  ]);
});
