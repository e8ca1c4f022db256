import type { RecipeDraft, RecipeLine } from '../../recipe/types';
import { getTimeCheckReason, parseSteps } from '../../step';
import type { DraftEntry } from './types';

export interface DraftContent
  extends Pick<RecipeDraft, 'title' | 'listedServings' | 'notes'> {
  ingredients: readonly DraftEntry[];
  steps: readonly DraftEntry[];
}

function createLine(entry: DraftEntry): RecipeLine {
  const { text, section, checkReason, sourceRegion } = entry;
  return {
    text,
    checkFlag: checkReason !== undefined,
    ...(section && { section }),
    ...(checkReason && { checkReason }),
    ...(sourceRegion && { sourceRegion }),
  };
}

/** Parses the steps of `content` and changes none of its text. */
export function assembleDraft(content: DraftContent): RecipeDraft {
  const parsedSteps = parseSteps(content.steps.map(entry => entry.text));
  return {
    ...content,
    ingredients: content.ingredients.map(createLine),
    steps: content.steps.flatMap((entry, index) => {
      const step = parsedSteps[index];
      if (!step) {
        return [];
      }
      const checkReason = entry.checkReason ?? getTimeCheckReason(step);
      return { ...step, ...createLine({ ...entry, checkReason }) };
    }),
  };
}
