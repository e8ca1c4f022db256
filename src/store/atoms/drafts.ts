import { atom } from 'jotai/vanilla';

import { commitChangesAtom } from '../persistence/commit';
import { putRow, SINGLETON_ID } from '../persistence/tables';
import type { EditorDraft } from '../types';
import { TABLE_ATOMS } from './tables';

export const editorDraftAtom = atom(
  get => get(TABLE_ATOMS.editorDraft).get(SINGLETON_ID) ?? null,
  (_get, set, draft: EditorDraft | null) =>
    set(commitChangesAtom, [putRow('editorDraft', SINGLETON_ID, draft)]),
);

export const pasteTextAtom = atom(
  get => get(TABLE_ATOMS.pasteText).get(SINGLETON_ID) ?? '',
  (_get, set, text: string) =>
    set(commitChangesAtom, [putRow('pasteText', SINGLETON_ID, text || null)]),
);
