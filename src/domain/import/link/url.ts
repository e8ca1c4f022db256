const TRACKING_PARAMETER =
  /^(?:utm_.*|mc_.*|_ga|_gl|[a-z]{1,2}clid|[gw]braid|igsh(?:id)?|mibextid|epik|ck_subscriber_id|si|ref|ref_src)$/i;

/** Returns null unless `url`, resolved against `baseUrl`, is an http(s) URL. */
export function parseWebUrl(url: string, baseUrl?: string): URL | null {
  try {
    const parsedUrl = new URL(url, baseUrl);
    return /^https?:$/.test(parsedUrl.protocol) ? parsedUrl : null;
  } catch {
    return null;
  }
}

export const isWebUrl = (url: string) => parseWebUrl(url) !== null;

/** Upgrades http, because both platforms block cleartext requests. */
export function resolveHttpsUrl(url: string, baseUrl?: string): string | null {
  return parseWebUrl(url, baseUrl)?.href.replace(/^http:/, 'https:') ?? null;
}

export function isOnDomain(url: URL, domain: string): boolean {
  return `.${url.hostname}`.endsWith(`.${domain}`);
}

/** Omits the parts of `url` that do not select a page. */
export function getPageKey(url: URL): string {
  const parameters = url.search
    .slice(1)
    .split('&')
    .filter(pair => pair && !TRACKING_PARAMETER.test(pair.split('=')[0] ?? ''))
    .sort();
  // A fragment is an anchor, except in single-page apps, where it is the route.
  const route = /^#[!/]/.test(url.hash) ? url.hash : '';
  const host = url.host.replace(/^(?:www|m)\./, '');
  const path = url.pathname.replace(/\/$/, '');
  return `${host}${path}?${parameters.join('&')}${route}`;
}
