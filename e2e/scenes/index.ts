import { cookingScenes } from './cooking';
import { editorScenes } from './editor';
import { groceryScenes } from './grocery';
import { importScenes } from './import';
import { planningScenes } from './planning';
import { settingsScenes } from './settings';

export const SCENES = [
  ...planningScenes,
  ...cookingScenes,
  ...editorScenes,
  ...importScenes,
  ...groceryScenes,
  ...settingsScenes,
];
