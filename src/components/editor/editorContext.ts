import { createContext, useContext } from 'react';
import type { View } from 'react-native';

import type { LineList, LineReference } from '../../domain/recipe/lines';
import type { Recipe } from '../../domain/recipe/types';

export type EditorSheet =
  | { type: 'newLine'; list: LineList }
  | { type: 'line'; reference: LineReference; focusesText?: boolean }
  | { type: 'stepTime'; id: string }
  | { type: 'noteLines' }
  | { type: 'sourceImage'; imageIndex: number };

/** What every line needs. It changes rarely, because a change re-renders them all. */
interface EditorContextValue extends Pick<Recipe, 'color' | 'sourceImages'> {
  openSheet(sheet: EditorSheet): void;
  registerLineView(id: string, view: View | null): void;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const value = useContext(EditorContext);
  if (!value) {
    throw new Error('useEditorContext requires an EditorContext provider');
  }
  return value;
}
