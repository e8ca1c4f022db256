import { object, string } from 'yup';

const MAX_ITEM_LENGTH = 500;

export const itemFormSchema = object({
  text: string()
    .trim()
    .required('Type an item, such as 2 lemons.')
    .max(MAX_ITEM_LENGTH, `Keep an item to ${MAX_ITEM_LENGTH} characters.`),
});
