import { findSchemaRecipes } from '../import/page';
import { isJsonObject } from '../json';
import { isCroutonRecipe, readCroutonRecipe } from './crouton';
import { readList } from './fields';
import { isMelaRecipe, readMelaRecipe } from './mela';
import { isPaprikaRecipe, readPaprikaRecipe } from './paprika';
import { readSchemaFileRecipe } from './schemaFile';
import type { ExternalRecipe } from './types';

function readAppRecipe(json: unknown): ExternalRecipe | null {
  if (!isJsonObject(json) || '@type' in json) {
    return null;
  }
  if (isCroutonRecipe(json)) {
    return readCroutonRecipe(json);
  }
  if (isPaprikaRecipe(json)) {
    return readPaprikaRecipe(json);
  }
  return isMelaRecipe(json) ? readMelaRecipe(json) : null;
}

/** Recognizes formats by content, because pickers and mail apps rename files. */
export function readExternalRecipes(json: unknown): ExternalRecipe[] {
  return readList(json).flatMap(
    item =>
      readAppRecipe(item) ?? findSchemaRecipes(item).map(readSchemaFileRecipe),
  );
}
