import { createWordSet } from '../../text/wordSets';

export const OVEN_WORDS = createWordSet(
  'oven broiler backofen ofen forno horno ugnen ovnen',
);
/** "Oven" in these pairs is another object. */
export const NON_OVEN_PHRASES =
  createWordSet(`dutch_oven microwave_oven toaster_oven oven_safe oven_proof
  oven_mitt oven_mitts oven_glove oven_gloves oven_dish oven_tray oven_rack oven_racks`);
export const REMOVAL_WORDS = createWordSet('from of off');
/** Verbs that start the oven when it is their object. */
export const OVEN_START_VERBS = createWordSet('heat set turn warm');
export const OVEN_OBJECT_MODIFIERS = createWordSet('the your an a on up');
export const PREHEAT_WORDS = createWordSet(
  'preheat prechauffer prechauffez vorheizen voorverwarmen precalentar precalienta preriscaldare preriscalda preaqueca',
);
/** Things other than the oven that are preheated, with their display names. */
export const APPLIANCE_NAMES = new Map([
  ['grill', 'grill'],
  ['barbecue', 'grill'],
  ['bbq', 'grill'],
  ['fryer', 'fryer'],
  ['airfryer', 'fryer'],
  ['smoker', 'smoker'],
  ['griddle', 'griddle'],
  ['skillet', 'skillet'],
  ['pan', 'pan'],
  ['wok', 'wok'],
  ['pot', 'pot'],
  ['iron', 'iron'],
  ['maker', 'iron'],
  ['oil', 'oil'],
]);
/** Named before the verb, these are what "preheat" refers to: "clean the grill and preheat". */
export const OUTDOOR_APPLIANCES = createWordSet('grill barbecue bbq smoker');
/** Appliances that bake or roast without the oven. */
export const OVEN_SUBSTITUTES = createWordSet(
  'fryer airfryer skillet wok waffle',
);
/** A temperature after one of these belongs to the food or the oil. */
export const PROBE_WORDS = createWordSet(
  'internal internally thermometer probe reaches reach registers register reads read until oil water milk',
);
export const DEGREE_WORDS = createWordSet(
  '° º ˚ o " degrees degree deg grad graden degres grados gradi graus grader',
);
export const FAHRENHEIT_WORDS = createWordSet('f of ℉ fahrenheit');
export const CELSIUS_WORDS = createWordSet('c oc ℃ celsius centigrade');
export const FAN_WORDS = createWordSet('fan convection umluft');
/** Put in the oven before the food is. */
export const OVEN_FITTINGS = createWordSet('rack racks shelf stone steel');
/** Verbs that name neither the oven nor the stove. */
export const NEUTRAL_HEAT_VERBS = createWordSet('cook braise stew slow_cook');
/** In the sentence of a neutral verb, these show that it cooks outside the oven. */
export const NON_OVEN_WORDS =
  createWordSet(`skillet saucepan wok frying stove stovetop hob burner flame grill fryer microwave cooker
  boil boiling simmer simmering stirring package packet dente`);
/** In a preheat's sentence, these show that the oven only holds cooked food. */
export const WARMING_WORDS = createWordSet('keep keeping hold');
