import { getPageKey, parseWebUrl } from './url';
import { getVideoId, getVideoSite } from './video';

function getLinkKey(url: string): string | null {
  const videoId = getVideoId(url);
  if (videoId) {
    return `${getVideoSite(url)} ${videoId}`;
  }
  const parsedUrl = parseWebUrl(url);
  return parsedUrl && getPageKey(parsedUrl);
}

/** True when both URLs are http(s) and open the same page or video. */
export function isSameLink(left: string, right: string): boolean {
  const leftKey = getLinkKey(left);
  return leftKey !== null && leftKey === getLinkKey(right);
}
