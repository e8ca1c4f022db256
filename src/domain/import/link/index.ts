export { getCaptionUrls, readCaption } from './captions';
export type { Caption } from './captions';
export { findLink } from './findLink';
export { findRecipeLink } from './findRecipeLink';
export { isSameLink } from './isSameLink';
export { parseCaption } from './parseCaption';
export { isWebUrl } from './url';
export { getVideoSite } from './video';
export type { VideoSite } from './video';
