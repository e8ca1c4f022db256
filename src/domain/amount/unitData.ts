/** Rows of name, aliases, and grams or milliliters. US ratios, with a 240 ml cup. */
type MeasuredUnitRow = [string, string, number];

export const METRIC_MASS_UNITS: MeasuredUnitRow[] = [
  ['mg', 'milligram', 0.001],
  ['g', 'gram gramme gm gr grm', 1],
  ['kg', 'kilogram kilogramme kilo', 1000],
];

export const CUSTOMARY_MASS_UNITS: MeasuredUnitRow[] = [
  ['oz', 'ounce', 28.35],
  ['lb', 'pound', 453.6],
];

export const METRIC_VOLUME_UNITS: MeasuredUnitRow[] = [
  ['ml', 'milliliter millilitre cc', 1],
  ['cl', 'centiliter centilitre', 10],
  ['dl', 'deciliter decilitre', 100],
  ['l', 'liter litre ltr lt', 1000],
];

export const CUSTOMARY_VOLUME_UNITS: MeasuredUnitRow[] = [
  ['tsp', 'teaspoon teaspoonful teasp t ts', 5],
  ['dessertspoon', 'dsp', 10],
  ['tbsp', 'tablespoon tablespoonful tb tbs tbl tblsp', 15],
  ['fl oz', 'floz', 30],
  ['cup', 'cupful c', 240],
  ['pint', 'pt', 480],
  ['quart', 'qt', 960],
  ['gallon', 'gal', 3840],
];

// In the lists below, "/" joins a unit's name to its aliases.
export const PACKAGE_UNITS = `bag bar block bottle box can canister carton container envelope jar
  package/pkg/pack/packet/pkt pouch punnet sachet sleeve tin tub tube`;

export const PIECE_UNITS = `ball batch branch bulb bunch bundle chunk clove cube dozen ear glass head leaf link loaf lump
  pair piece/pc rack rasher recipe rib ring scoop sheet shot slab slice spear sprig square stalk stem stick strip wedge`;

export const INFORMAL_UNITS = `dash dollop drizzle drop glug handful knob pinch shake splash sprinkle squeeze twist`;

export const LENGTH_UNITS = `inch/in/"/”/″/'' cm/centimeter/centimetre mm/millimeter/millimetre foot/feet/ft`;

export const INVARIANT_UNITS = `second/sec minute/min hour/hr/h day night week month year
  degree/deg/°/º/˚/℉/℃ f fahrenheit celsius centigrade percent/% proof time count/ct watt/w psi part`;

/** Piece units that are also written after the food, as in "2 garlic cloves". */
export const TRAILING_UNITS = `bulb bunch clove head loaf rasher rib slice sprig stalk`;
