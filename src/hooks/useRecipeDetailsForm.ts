import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  createDetailsSchema,
  parseWholeNumber,
} from '../domain/recipe/formSchemas';
import type { Recipe } from '../domain/recipe/types';
import { useEditRecipe } from './useEditorDraft';

/** The title and servings fields. Each keystroke is written to the draft, except invalid servings. */
export function useRecipeDetailsForm(initialRecipe: Recipe) {
  const editRecipe = useEditRecipe();
  const [schema] = useState(createDetailsSchema);
  const form = useForm({
    mode: 'onChange',
    resolver: yupResolver(schema),
    defaultValues: {
      title: initialRecipe.title,
      servings: String(initialRecipe.listedServings ?? ''),
    },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { title, servings } }) =>
          editRecipe(recipe => ({
            ...recipe,
            title,
            listedServings: schema.pick(['servings']).isValidSync({ servings })
              ? parseWholeNumber(servings)
              : recipe.listedServings,
          })),
      }),
    [subscribe, editRecipe, schema],
  );

  return form;
}

export type RecipeDetailsControl = ReturnType<
  typeof useRecipeDetailsForm
>['control'];
