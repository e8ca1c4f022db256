export { findLink } from './findLink';
export { isSameLink } from './isSameLink';
export { isWebUrl } from './url';
export { getVideoSite } from './video';
export type { VideoSite } from './video';
