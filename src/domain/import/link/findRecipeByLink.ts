import type { Recipe } from '../../recipe/types';
import { isSameLink } from './isSameLink';
import { parseWebUrl } from './url';
import { getVideoId } from './video';

/** Text that every URL of the same page or video contains. */
function getRequiredSubstring(url: string): string {
  const pathWords = parseWebUrl(url)?.pathname.match(/[a-z-]{3,}/g);
  return getVideoId(url) ?? pathWords?.at(-1) ?? '';
}

/** The first of `recipes` whose `sourceUrl` opens the same page or video as `url`. */
export function findRecipeByLink(
  recipes: readonly Recipe[],
  url: string,
): Recipe | undefined {
  // Parsing every `sourceUrl` of a large library would take many frames.
  const substring = getRequiredSubstring(url);
  return recipes.find(
    ({ sourceUrl }) =>
      sourceUrl?.includes(substring) && isSameLink(url, sourceUrl),
  );
}
