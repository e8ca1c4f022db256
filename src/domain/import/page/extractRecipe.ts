import { createDraft } from '../text';
import { parseHtml } from './htmlTree';
import { readJsonLd } from './jsonLd';
import { readMetadata } from './metadata';
import { readMicrodata } from './microdata';
import { isComplete, mergeSources, type PageRecipe } from './recipeSource';
import { resolvePhotoUrl } from './schemaRecipe';

export function extractRecipe(html: string, url: string): PageRecipe | null {
  let source = readJsonLd(html);
  if (!isComplete(source)) {
    const root = parseHtml(html);
    source = mergeSources(
      mergeSources(source, readMicrodata(root)),
      readMetadata(root),
    );
  }
  return isComplete(source)
    ? {
        ...createDraft(source),
        photoUrl: resolvePhotoUrl(source.photoUrl, url),
      }
    : null;
}
