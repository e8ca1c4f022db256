export { formatRange } from './formatQuantity';
export { inflectName } from './inflectName';
export { memoizeByText } from './memoizeByText';
export { findMentionedIngredients } from './mentions';
export { getWordStems } from './nouns';
export { parseIngredient } from './parseIngredient';
export { type IngredientLine, getIngredientLine } from './readIngredientLine';
export { getScaleFactor } from './scaleAmount';
export {
  hasFixedAmount,
  scaleIngredientText,
  segmentIngredientText,
} from './scaleIngredient';
export { scaleStepText, segmentStepText } from './scaleStep';
export { applyTextEdits, joinSegments } from './textEdits';
export type { TextSegment, Unit } from './types';
export { findUnit, isMeasuredUnit } from './units';
export { DESCRIPTIVE_WORDS, PREPARATION_WORDS } from './wordLists';
