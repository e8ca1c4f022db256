import axios from 'axios';

import { isWebUrl } from '../../domain/import/link';
import { MAX_PAGE_BYTES } from '../../domain/limits';
import type { FetchPage } from '../web';

const DEADLINE_MS = 15_000;

// A desktop browser, because video sites serve phones a page without the description.
const HEADERS = {
  Accept: 'text/html,application/xhtml+xml,application/json;q=0.9,*/*;q=0.8',
  'User-Agent':
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15',
};

/**
 * The deadline and the size limit abort the request themselves: on iOS, axios's
 * `timeout` is an idle timeout, and its XHR adapter ignores `maxContentLength`.
 */
export const fetchPage: FetchPage = async (url, signal) => {
  if (!isWebUrl(url)) {
    throw new Error(`url must be an http(s) URL, received "${url}"`);
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const deadlineTimer = setTimeout(abortRequest, DEADLINE_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    const response = await axios.get<string>(url, {
      headers: HEADERS,
      responseType: 'text',
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_PAGE_BYTES) {
          abortRequest();
        }
      },
    });
    // Progress events are throttled, so a fast response can finish unchecked.
    if (response.data.length > MAX_PAGE_BYTES) {
      throw new Error(`Response body exceeds ${MAX_PAGE_BYTES} bytes`);
    }
    return { html: response.data, url: response.request.responseURL || url };
  } finally {
    clearTimeout(deadlineTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
};
