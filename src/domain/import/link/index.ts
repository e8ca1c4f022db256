export { getCaptionUrls, readCaption } from './captions';
export { findLink } from './findLink';
export { findRecipeByLink } from './findRecipeByLink';
export { findRecipeLink } from './findRecipeLink';
export { isSameLink } from './isSameLink';
export { parseCaption } from './parseCaption';
export { isWebUrl } from './url';
export { getVideoSite } from './video';
export type { VideoSite } from './video';
