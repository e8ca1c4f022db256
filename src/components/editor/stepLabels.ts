import type { Step } from '../../domain/recipe/types';

export function getNoDurationLabel(step: Step): string {
  return step.requiresAdvancePrep ? 'Do ahead' : 'When ready';
}

export const DURATION_SOURCE_LABELS: Record<Step['durationSource'], string> = {
  recipe: 'From the recipe',
  estimate: 'Our estimate',
  user: 'Your choice',
};
