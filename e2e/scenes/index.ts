import { cookingScenes } from './cooking';
import { planningScenes } from './planning';

export const SCENES = [...planningScenes, ...cookingScenes];
