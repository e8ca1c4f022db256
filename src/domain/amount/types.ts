export interface TextSpan {
  startIndex: number;
  endIndex: number;
}

export type UnitKind =
  | 'mass'
  | 'volume'
  | 'package'
  | 'piece'
  /** Too imprecise to scale unless a number is written: pinch, handful. */
  | 'informal'
  | 'length'
  /** Never an amount of food: times, temperatures, percentages, repetitions. */
  | 'invariant';

export interface Unit {
  name: string;
  pluralName: string;
  kind: UnitKind;
  /** Grams for a mass, milliliters for a volume, otherwise 1. */
  baseValue: number;
  isMetric: boolean;
}

export interface UnitMatch extends TextSpan {
  unit: Unit;
}

export interface Quantity extends TextSpan {
  value: number;
  maxValue: number | null;
  /** The text between the bounds of a range, such as " to ". */
  separator: string;
  notation: 'digits' | 'words' | 'article';
}

/** A quantity and the unit that directly follows it. */
export interface Measure extends TextSpan {
  quantity: Quantity;
  unitMatch: UnitMatch | null;
}

/** "2 cups", "2 (14 oz) cans", "400g tin" or "small bunch". */
export interface Amount extends TextSpan {
  /** Null when one is implied, as in "400g tin" and "small bunch". */
  quantity: Quantity | null;
  unitMatch: UnitMatch | null;
  /** The size of one package or piece. It never scales. */
  size: Measure | null;
}

export interface ParsedIngredient {
  quantity: number | null;
  quantityMax: number | null;
  unit: string | null;
  name: string;
}

export interface TextSegment {
  text: string;
  kind: 'plain' | 'amount' | 'duration';
}

/** Replaces a span of the source text. */
export interface TextEdit extends TextSpan, TextSegment {}
