import type { FetchPage } from '../../src/services/web';

/** Serves `pages` (HTML by URL) and rejects every other URL. */
export function createFakeFetchPage(pages: Record<string, string>): FetchPage {
  return async url => {
    const html = pages[url];
    if (html === undefined) {
      throw new Error(`Request for ${url} failed with status 404`);
    }
    return { html, url };
  };
}
