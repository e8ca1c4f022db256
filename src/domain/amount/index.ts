export { parseIngredient } from './parseIngredient';
export type { ParsedIngredient, TextSegment } from './types';
