import { object, string } from 'yup';

import { MAX_GROCERY_ITEM_LENGTH } from '../../domain/limits';

export const itemFormSchema = object({
  text: string()
    .trim()
    .required('Type an item, such as 2 lemons.')
    .max(
      MAX_GROCERY_ITEM_LENGTH,
      `Keep an item to ${MAX_GROCERY_ITEM_LENGTH} characters.`,
    ),
});
