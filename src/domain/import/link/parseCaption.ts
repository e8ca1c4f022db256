import { MAX_TITLE_LENGTH } from '../../limits';
import { parseDescription } from '../page/description';
import type { PageRecipe } from '../page/recipeSource';
import type { Caption } from './captions';
import { resolveHttpsUrl } from './url';

/** Returns null when the caption holds no recipe. */
export function parseCaption(caption: Caption): PageRecipe | null {
  const draft = parseDescription(caption.text);
  // A video's title often ends in hashtags or " | Channel name".
  const [videoTitle = ''] = caption.title
    .slice(0, MAX_TITLE_LENGTH)
    .split(/ \| | #\p{L}/u);
  return (
    draft && {
      ...draft,
      title: draft.title || videoTitle.trim(),
      photoUrl: resolveHttpsUrl(caption.photoUrl),
    }
  );
}
