import { MAX_TITLE_LENGTH } from '../../limits';
import { hasLines } from '../../recipe/lineCount';
import { createDraft } from '../text';
import { parseDescription } from './description';
import { type HtmlElement, parseHtml } from './htmlTree';
import { readJsonLd } from './jsonLd';
import { readMetadata } from './metadata';
import { readMicrodata } from './microdata';
import {
  exceedsLimits,
  hasAmounts,
  isComplete,
  mergeSources,
  type PageRecipe,
  type RecipeSource,
} from './recipeSource';
import { resolvePhotoUrl } from './schemaRecipe';
import { readVisibleText } from './visibleText';

function createPageRecipe(
  source: RecipeSource,
  url: string,
): PageRecipe | null {
  return exceedsLimits(source)
    ? null
    : {
        ...createDraft(source),
        photoUrl: resolvePhotoUrl(source.photoUrl, url),
      };
}

function addVisibleText(
  structured: RecipeSource,
  root: HtmlElement,
): RecipeSource {
  const visible = readVisibleText(
    root,
    hasLines(structured) && structured.steps.length === 0,
  );
  const source = mergeSources(structured, visible);
  // Some sites publish only the names of the ingredients as structured data.
  return !hasAmounts(source) &&
    hasAmounts(visible) &&
    visible.ingredients.length >= source.ingredients.length
    ? { ...source, ingredients: visible.ingredients }
    : source;
}

/**
 * Reads JSON-LD, then microdata, then the visible text; each fills the fields
 * that the previous ones left empty. The page's description is the last resort.
 */
export function extractRecipe(html: string, url: string): PageRecipe | null {
  const jsonLd = readJsonLd(html);
  if (isComplete(jsonLd) && hasAmounts(jsonLd) && jsonLd.title) {
    return createPageRecipe(jsonLd, url);
  }
  const root = parseHtml(html);
  const metadata = readMetadata(root);
  const structured = mergeSources(
    mergeSources(jsonLd, readMicrodata(root)),
    metadata,
  );
  const source = addVisibleText(structured, root);
  // Without structured data, only both lists together show that the page is a recipe.
  if (isComplete(source) || hasLines(structured)) {
    return createPageRecipe(source, url);
  }
  const draft = parseDescription(metadata.description);
  return (
    draft && {
      ...draft,
      title: draft.title || source.title.slice(0, MAX_TITLE_LENGTH),
      photoUrl: resolvePhotoUrl(source.photoUrl, url),
    }
  );
}
