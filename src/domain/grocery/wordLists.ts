/** A note of one of these words makes another product: "butter, unsalted". */
export const PRODUCT_QUALIFIERS = `canned cooked dairy-free decaf dried frozen gluten-free ground pickled salted smoked sweetened
  tinned unsalted unsweetened vegan`;

/** Merge keys, which are word stems with no spaces, that name the same product as another key. */
export const SYNONYM_KEYS = new Map([
  ['greenonion', 'scallion'],
  ['springonion', 'scallion'],
  ['aubergine', 'eggplant'],
  ['courgette', 'zucchini'],
  ['garbanzobean', 'chickpea'],
  ['plainflour', 'allpurposeflour'],
  ['confectionersugar', 'powderedsugar'],
  ['icingsugar', 'powderedsugar'],
  ['wholeclove', 'clove'],
  ['yoghurt', 'yogurt'],
]);

/** Water with only these words before it comes from the tap. */
export const WATER_MODIFIERS = `very just freshly cold cool ice iced warm lukewarm tepid hot boiling boiled filtered tap plain
  fresh salted room temperature reserved pasta cooking more extra additional some or`;
