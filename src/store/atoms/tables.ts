import { atom, type PrimitiveAtom } from 'jotai/vanilla';

import type { RowTypes, TableName } from '../persistence/tables';

const createTableAtom = <Row>() => atom<ReadonlyMap<string, Row>>(new Map());

/** Each table's rows by id. Only persistence/ sets these atoms. */
export const TABLE_ATOMS: {
  [Table in TableName]: PrimitiveAtom<ReadonlyMap<string, RowTypes[Table]>>;
} = {
  recipe: createTableAtom(),
  meal: createTableAtom(),
  undoEntry: createTableAtom(),
  groceryItem: createTableAtom(),
  settings: createTableAtom(),
  editorDraft: createTableAtom(),
  pasteText: createTableAtom(),
  dismissedNotice: createTableAtom(),
};

/** The meals that can have alarms, indexed so that a cooking action does not scan past meals. */
export const activeMealIndexAtom = createTableAtom<RowTypes['meal']>();
