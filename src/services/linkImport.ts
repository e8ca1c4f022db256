import {
  findLink,
  findRecipeLink,
  getCaptionUrls,
  getVideoSite,
  parseCaption,
  readCaption,
} from '../domain/import/link';
import { extractRecipe, type PageRecipe } from '../domain/import/page';
import type { RecipeDraft } from '../domain/recipe/types';
import { runWithDeadline } from './deadline';
import type { ImageStore } from './images';
import type { FetchedPage, FetchPage, Network } from './web';

export type LinkImportResult =
  | {
      status: 'imported';
      draft: RecipeDraft;
      sourceUrl: string;
      isVideoSource: boolean;
      /** The caller deletes this image if the draft is abandoned. */
      photoName: string | null;
    }
  /** The video's description has no recipe, only a link to one. */
  | { status: 'linkedRecipe'; url: string }
  | { status: 'offline' | 'unreadable' | 'cancelled' };

export interface LinkImportServices {
  fetchPage: FetchPage;
  network: Network;
  imageStore: ImageStore;
}

type LinkContent =
  | { status: 'recipe'; recipe: PageRecipe; isVideoSource: boolean }
  | { status: 'linkedRecipe'; url: string }
  | { status: 'unreadable' };

/** Shared by all of a video's requests, so that their timeouts do not add up. */
const LINK_DEADLINE_MS = 15_000;
const PHOTO_DEADLINE_MS = 3_000;

function readPage(page: FetchedPage): LinkContent {
  const site = getVideoSite(page.url);
  if (!site) {
    const recipe = extractRecipe(page.html, page.url);
    return recipe
      ? { status: 'recipe', recipe, isVideoSource: false }
      : { status: 'unreadable' };
  }
  const caption = readCaption(page.html, site);
  const recipe = parseCaption(caption);
  if (recipe) {
    return { status: 'recipe', recipe, isVideoSource: true };
  }
  const recipeUrl = findRecipeLink(caption.text);
  return recipeUrl
    ? { status: 'linkedRecipe', url: recipeUrl }
    : { status: 'unreadable' };
}

async function readLink(
  url: string,
  fetchPage: FetchPage,
  signal: AbortSignal,
): Promise<LinkContent> {
  // A Set's iterator also visits the URLs that are added during the loop.
  const requestUrls = new Set(getCaptionUrls(url));
  for (const requestUrl of requestUrls) {
    const page = await fetchPage(requestUrl, signal).catch(() => null);
    if (signal.aborted) {
      break;
    }
    const content = page && readPage(page);
    if (content && content.status !== 'unreadable') {
      return content;
    }
    // A short link reveals its video only through the redirect.
    if (page && requestUrl === url) {
      getCaptionUrls(page.url)
        .filter(captionUrl => captionUrl !== page.url)
        .forEach(captionUrl => requestUrls.add(captionUrl));
    }
  }
  return { status: 'unreadable' };
}

/** Resolves to null when the download fails, is slow or is cancelled. */
function downloadPhoto(
  url: string,
  imageStore: ImageStore,
  signal?: AbortSignal,
): Promise<string | null> {
  async function downloadImage(downloadSignal: AbortSignal) {
    const name = await imageStore.downloadImage(url, downloadSignal);
    if (downloadSignal.aborted) {
      await imageStore.deleteImage(name);
    }
    return name;
  }
  return runWithDeadline(downloadImage, PHOTO_DEADLINE_MS, signal).catch(
    () => null,
  );
}

/** Imports the first link in `text`. Never rejects. */
export async function importLink(
  text: string,
  { fetchPage, network, imageStore }: LinkImportServices,
  signal?: AbortSignal,
): Promise<LinkImportResult> {
  const sourceUrl = findLink(text);
  if (!sourceUrl) {
    return { status: 'unreadable' };
  }
  const isOffline = async () =>
    !(await network.isConnected().catch(() => true));
  if (await isOffline()) {
    return { status: 'offline' };
  }
  const content = await runWithDeadline(
    linkSignal => readLink(sourceUrl, fetchPage, linkSignal),
    LINK_DEADLINE_MS,
    signal,
  ).catch((): LinkContent => ({ status: 'unreadable' }));
  if (signal?.aborted) {
    return { status: 'cancelled' };
  }
  if (content.status !== 'recipe') {
    // The connection may have dropped during the request.
    return content.status === 'unreadable' && (await isOffline())
      ? { status: 'offline' }
      : content;
  }
  const { photoUrl, ...draft } = content.recipe;
  const photoName = photoUrl
    ? await downloadPhoto(photoUrl, imageStore, signal)
    : null;
  // A stored photo is always returned, so that the caller can delete it.
  if (signal?.aborted && !photoName) {
    return { status: 'cancelled' };
  }
  return {
    status: 'imported',
    draft,
    sourceUrl,
    isVideoSource: content.isVideoSource,
    photoName,
  };
}
