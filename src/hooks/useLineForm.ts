import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { createLineSchema } from '../domain/recipe/formSchemas';

export interface LineValues {
  text: string;
  heading: string;
}

/** `freeLineCount` is how many lines the text may become. */
export function useLineForm(defaultValues: LineValues, freeLineCount: number) {
  return useForm<LineValues>({
    defaultValues,
    resolver: yupResolver(createLineSchema(freeLineCount)),
  });
}
