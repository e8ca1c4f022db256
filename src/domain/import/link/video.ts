import { isOnDomain, parseWebUrl } from './url';

export type VideoSite = 'youtube' | 'tiktok' | 'instagram';

const VIDEO_SITES: [domain: string, site: VideoSite][] = [
  ['youtube.com', 'youtube'],
  ['youtube-nocookie.com', 'youtube'],
  ['youtu.be', 'youtube'],
  ['tiktok.com', 'tiktok'],
  ['instagram.com', 'instagram'],
  ['instagr.am', 'instagram'],
];

const VIDEO_ID_PATTERNS: Record<VideoSite, RegExp> = {
  youtube: /(?:youtu\.be\/|\/(?:shorts|embed|live|v)\/|[?&]v=)([\w-]+)/,
  tiktok: /\/(?:video|photo|v)\/(\d+)/,
  // The code in a /share/ link is a redirect token, not the post's code.
  instagram: /(?<!\/share)\/(?:p|reels?|tv)\/([\w-]+)/,
};

export function getVideoSite(url: string): VideoSite | null {
  const parsedUrl = parseWebUrl(url);
  const entry =
    parsedUrl && VIDEO_SITES.find(([domain]) => isOnDomain(parsedUrl, domain));
  return entry?.[1] ?? null;
}

/** Null for a profile, and for a short link that has not been resolved. */
export function getVideoId(url: string): string | null {
  const site = getVideoSite(url);
  return (site && VIDEO_ID_PATTERNS[site].exec(url)?.[1]) ?? null;
}
