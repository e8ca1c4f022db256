import axios from 'axios';

import { isWebUrl } from '../../domain/import/link/url';
import { MAX_PAGE_BYTES } from '../../domain/limits';
import { runWithDeadline } from '../deadline';
import type { FetchedPage, FetchPage } from '../web';

const DEADLINE_MS = 15_000;

// A desktop browser, because video sites serve phones a different page.
const HEADERS = {
  Accept: 'text/html,application/xhtml+xml,application/json;q=0.9,*/*;q=0.8',
  'User-Agent':
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15',
};

/** Enforces the size limit itself, because axios's XHR adapter ignores `maxContentLength`. */
async function requestPage(
  url: string,
  signal: AbortSignal,
): Promise<FetchedPage> {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  const response = await axios.get<string>(url, {
    headers: HEADERS,
    responseType: 'text',
    withCredentials: false,
    signal: controller.signal,
    onDownloadProgress({ loaded, total = 0 }) {
      if (Math.max(loaded, total) > MAX_PAGE_BYTES) {
        controller.abort();
      }
    },
  });
  // Progress events are throttled, so a fast response can finish unchecked.
  if (response.data.length > MAX_PAGE_BYTES) {
    throw new Error(`Response body exceeds ${MAX_PAGE_BYTES} bytes`);
  }
  return { html: response.data, url: response.request.responseURL || url };
}

export const fetchPage: FetchPage = async (url, signal) => {
  if (!isWebUrl(url)) {
    throw new Error(`url must be an http(s) URL, received "${url}"`);
  }
  // axios's `timeout` is not a deadline: on iOS it restarts with every received byte.
  return runWithDeadline(
    requestSignal => requestPage(url, requestSignal),
    DEADLINE_MS,
    signal,
  );
};
