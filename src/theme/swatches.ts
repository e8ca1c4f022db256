import type { RecipeColor } from '../domain/recipe/colors';

interface Swatch {
  /** Read by screen readers in the color picker. */
  name: string;
  dark: string;
  /** The first stop of the tile gradient; the last stop is the stored color. */
  highlight: string;
}

export const SWATCHES: Record<RecipeColor, Swatch> = {
  '#C23B35': { name: 'Tomato', dark: '#FF7B75', highlight: '#F2704F' },
  '#C2410C': { name: 'Carrot', dark: '#FB923C', highlight: '#F7902E' },
  '#A16207': { name: 'Mustard', dark: '#FACC15', highlight: '#E2A312' },
  '#15803D': { name: 'Basil', dark: '#4ADE80', highlight: '#34B56A' },
  '#0F766E': { name: 'Teal', dark: '#2DD4BF', highlight: '#22B5A4' },
  '#1D4ED8': { name: 'Blueberry', dark: '#60A5FA', highlight: '#5490F5' },
  '#7C3AED': { name: 'Plum', dark: '#A78BFA', highlight: '#A675F6' },
  '#BE185D': { name: 'Raspberry', dark: '#F472B6', highlight: '#EE5A9B' },
};
