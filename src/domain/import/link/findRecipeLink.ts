import { MAX_TEXT_LENGTH } from '../../limits';
import { findLink } from './findLink';
import { UNRELATED_DOMAINS } from './unrelatedDomains';
import { isOnDomain } from './url';
import { getVideoSite } from './video';

const SHORTENED_LINK = /(?:\.\.\.|…)$/;
const RECIPE_LABEL = /recipe|ingredients|recette|receta|rezept|ricetta/i;
const PROMOTION_LABEL =
  /book|shop|merch|sponsor|subscribe|newsletter|discount|% off|music|more recipes/i;

function isRecipeCandidate(link: string): boolean {
  const url = new URL(link);
  const isHomePage = url.pathname === '/' && !url.search;
  return (
    !isHomePage &&
    !getVideoSite(link) &&
    !UNRELATED_DOMAINS.some(domain => isOnDomain(url, domain))
  );
}

/** Finds the link that `caption` labels as the recipe, or else its only plausible link. */
export function findRecipeLink(caption: string): string | null {
  const lines = caption
    .slice(0, MAX_TEXT_LENGTH)
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  const candidates = lines.flatMap((line, index) => {
    const link = SHORTENED_LINK.test(line) ? null : findLink(line);
    // A link on a line of its own is labelled by the line above.
    const label = line.includes(' ')
      ? line
      : `${lines[index - 1] ?? ''} ${line}`;
    const isRecipeLabel = RECIPE_LABEL.test(label);
    const isPromotion = PROMOTION_LABEL.test(
      label.replace(/\S+/g, word => (word.includes('/') ? '' : word)),
    );
    return link && !isPromotion && isRecipeCandidate(link)
      ? [{ link, isRecipeLabel }]
      : [];
  });
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;
  return (
    (candidates.find(({ isRecipeLabel }) => isRecipeLabel) ?? onlyCandidate)
      ?.link ?? null
  );
}
