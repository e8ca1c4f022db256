export interface FetchedPage {
  html: string;
  /** The URL after redirects. */
  url: string;
}

/** Rejects on a timeout, a non-2xx status, an oversize body, no connection or `signal`. */
export type FetchPage = (
  url: string,
  signal?: AbortSignal,
) => Promise<FetchedPage>;

export interface Network {
  /** Reads the state of the device's interfaces and sends no request. */
  isConnected(): Promise<boolean>;
}
