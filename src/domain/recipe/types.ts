import type { ParsedStep } from '../step/types';
import type { Timestamp } from '../time';
import type { RecipeColor } from './colors';

/** `file` covers backups and the exports of other recipe apps. */
export type SourceType = 'paste' | 'link' | 'screenshot' | 'scan' | 'file';

export type CheckReason =
  | 'lowConfidence'
  | 'suspectAmount'
  | 'unrecognizedLine'
  | 'advancePrep'
  | 'perWeightTime';

/** A rectangle of a source image, in fractions (0 to 1) of its width and height. */
export interface SourceRegion {
  imageIndex: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecipeLine {
  text: string;
  /** The heading that the line is under, such as "For the glaze". */
  section?: string;
  /** An unresolved "Check" line; it blocks Save. */
  checkFlag: boolean;
  checkReason?: CheckReason;
  sourceRegion?: SourceRegion;
}

export type DraftStep = RecipeLine & ParsedStep;

/** The result of every import route. */
export interface RecipeDraft {
  /** Empty when the source has no title. */
  title: string;
  listedServings: number | null;
  ingredients: RecipeLine[];
  steps: DraftStep[];
  notes: string;
}

export interface Ingredient extends RecipeLine {
  id: string;
}

/** A step's number is its index in `Recipe.steps` plus one. */
export interface Step extends DraftStep {
  id: string;
  timeConfirmed: boolean;
}

export interface SourceImage {
  /** A file name in the image store, never a path. */
  name: string;
  width: number;
  height: number;
}

export interface Recipe {
  id: string;
  title: string;
  color: RecipeColor;
  sourceType: SourceType;
  sourceUrl: string | null;
  isVideoSource: boolean;
  listedServings: number | null;
  notes: string;
  ingredients: Ingredient[];
  steps: Step[];
  /** A file name in the image store, never a path. */
  photoName: string | null;
  sourceImages: SourceImage[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}
