import {
  addLines,
  confirmIngredient,
  deleteLine,
  mergeWithNextLine,
  restoreLine,
  setHeading,
  setLineText,
} from '../domain/recipe/editLines';
import { addMissingPreheat, updateStep } from '../domain/recipe/editSteps';
import {
  countFreeLines,
  LINE_LIMIT_MESSAGE,
} from '../domain/recipe/formSchemas';
import {
  findLineIndex,
  type LineList,
  type LineReference,
} from '../domain/recipe/lines';
import {
  reorderLine,
  transferLine,
  transferNoteLine,
} from '../domain/recipe/moveLines';
import type { Recipe, Step } from '../domain/recipe/types';
import { createId } from '../store';
import { useEditRecipe } from './useEditorDraft';
import { useShowToast } from './useToast';

const DESTINATION_NAMES = {
  ingredients: 'ingredients',
  steps: 'directions',
  notes: 'notes',
};

/** Edits to the lines of the editor draft. */
export function useLineActions() {
  const editRecipe = useEditRecipe();
  const showToast = useShowToast();

  function editUnlessFull(edit: (recipe: Recipe) => Recipe) {
    editRecipe(recipe => {
      if (countFreeLines(recipe) > 0) {
        return edit(recipe);
      }
      showToast({ tone: 'warning', message: LINE_LIMIT_MESSAGE });
      return recipe;
    });
  }

  return {
    addLines: (list: LineList, text: string, heading: string) =>
      editRecipe(recipe =>
        setHeading(
          addLines(recipe, list, text, createId),
          list,
          recipe[list].length,
          heading,
        ),
      ),
    saveLine: (reference: LineReference, text: string, heading: string) =>
      editRecipe(recipe => {
        const index = findLineIndex(recipe, reference);
        const headed = setHeading(recipe, reference.list, index, heading);
        return setLineText(headed, reference, text, createId);
      }),
    confirmIngredient: (id: string) =>
      editRecipe(recipe => confirmIngredient(recipe, id)),
    updateStep: (id: string, update: (step: Step) => Step) =>
      editRecipe(recipe => updateStep(recipe, id, update)),
    addPreheat: () =>
      editUnlessFull(recipe => addMissingPreheat(recipe, createId())),
    reorderLine: (reference: LineReference, toIndex: number) =>
      editRecipe(recipe => reorderLine(recipe, reference, toIndex)),
    mergeWithNextLine: (reference: LineReference) =>
      editRecipe(recipe => mergeWithNextLine(recipe, reference)),
    transferLine(reference: LineReference, destination: LineList | 'notes') {
      editRecipe(recipe =>
        transferLine(recipe, reference, destination, createId),
      );
      showToast({ message: `Moved to ${DESTINATION_NAMES[destination]}` });
    },
    transferNoteLine: (text: string, list: LineList) =>
      editUnlessFull(recipe => {
        showToast({ message: `Moved to ${DESTINATION_NAMES[list]}` });
        return transferNoteLine(recipe, text, list, createId);
      }),
    deleteLine: (reference: LineReference) =>
      editRecipe(previous => {
        const undoDeletion = () =>
          editUnlessFull(recipe => restoreLine(recipe, previous, reference));
        showToast({
          message: 'Line deleted',
          action: { label: 'Undo', onPress: undoDeletion },
        });
        return deleteLine(previous, reference);
      }),
  };
}
