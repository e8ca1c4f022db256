import { type Unit } from '../amount';
import { createWordSet } from '../text/wordSets';
import { AISLE_FOODS, HERBS } from './aisleData';

export type Aisle = keyof typeof AISLE_FOODS | 'Other';

const namedAisles = Object.keys(AISLE_FOODS) as (keyof typeof AISLE_FOODS)[];
export const AISLES: Aisle[] = [...namedAisles, 'Other'];

const MAX_FOOD_WORD_COUNT = 3;
const herbs = createWordSet(HERBS);
let aislesByFood: Map<string, Aisle> | undefined;

/** Built on first use, to keep it out of the launch. */
function getAislesByFood() {
  aislesByFood ??= new Map(
    namedAisles.flatMap(aisle =>
      AISLE_FOODS[aisle].split(/\s+/).map(food => [food, aisle] as const),
    ),
  );
  return aislesByFood;
}

/** English names end in their noun, so the last known food decides: "chicken stock" is stock. */
function findFoodAisle(stems: string[]): Aisle {
  for (let end = stems.length; end > 0; end -= 1) {
    for (
      let start = Math.max(0, end - MAX_FOOD_WORD_COUNT);
      start < end;
      start += 1
    ) {
      const aisle = getAislesByFood().get(stems.slice(start, end).join('_'));
      if (aisle) {
        return aisle;
      }
    }
  }
  return 'Other';
}

export function findAisle(stems: string[], unit: Unit | undefined): Aisle {
  const aisle = findFoodAisle(stems);
  const hasStem = (...words: string[]) =>
    words.some(word => stems.includes(word));
  if (hasStem('fresh')) {
    return hasStem('oregano', 'marjoram', 'pea') ? 'Produce' : aisle;
  }
  if (hasStem('frozen')) {
    return 'Frozen';
  }
  if (
    hasStem('dried', 'ground', 'granulated') &&
    stems.some(stem => herbs.has(stem))
  ) {
    return 'Spices';
  }
  const isCanned =
    hasStem('canned', 'tinned') || /^(?:can|tin|jar)$/.test(unit?.name ?? '');
  if (isCanned && /^(?:Produce|Meat and fish|Frozen|Other)$/.test(aisle)) {
    return 'Cans and jars';
  }
  return aisle === 'Produce' && hasStem('dried') ? 'Nuts and snacks' : aisle;
}
