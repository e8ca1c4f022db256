/** Singular and plural text by `quantityType`. */
export const CROUTON_UNITS = new Map<string, [string, string]>([
  ['ITEM', ['', '']],
  ['RECIPE', ['', '']],
  ['TEASPOON', ['tsp', 'tsp']],
  ['TABLESPOON', ['tbsp', 'tbsp']],
  ['CUP', ['cup', 'cups']],
  ['OUNCE', ['oz', 'oz']],
  ['FLUID_OUNCE', ['fl oz', 'fl oz']],
  ['POUND', ['lb', 'lb']],
  ['PINCH', ['pinch', 'pinches']],
  ['BUNCH', ['bunch', 'bunches']],
  ['CAN', ['can', 'cans']],
  ['BOTTLE', ['bottle', 'bottles']],
  ['PACKET', ['packet', 'packets']],
]);

/** Amounts in these units stay decimal. */
export const CROUTON_METRIC_UNITS = new Map([
  ['GRAMS', 'g'],
  ['KGS', 'kg'],
  ['MILLS', 'ml'],
  ['CENTILITER', 'cl'],
  ['DECILITER', 'dl'],
  ['LITRES', 'l'],
]);
