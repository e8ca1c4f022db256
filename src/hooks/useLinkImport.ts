import { useStore } from 'jotai';
import { useState } from 'react';

import { findRecipeByLink } from '../domain/import/link';
import type { Recipe } from '../domain/recipe/types';
import { deleteImages } from '../services/deleteImages';
import { importLink, type LinkImportResult } from '../services/linkImport';
import { isLibraryLoadedAtom, sortedRecipesAtom, waitForAtom } from '../store';
import { useReviewDraft } from './useReviewDraft';
import { useScreenTask } from './useScreenTask';
import { useServices } from './useServices';

export interface LinkRequest {
  url: string;
  /** The video whose description links to `url`. */
  videoUrl?: string;
  allowsDuplicate?: boolean;
}

export type LinkImportState =
  | { status: 'idle' }
  | { status: 'loading'; request: LinkRequest }
  | { status: 'offline' | 'unreadable'; request: LinkRequest }
  | { status: 'duplicate'; request: LinkRequest; recipe: Recipe }
  /** `request` is for the page that the video links to. */
  | { status: 'linkedRecipe'; request: LinkRequest };

type ImportedLink = Extract<LinkImportResult, { status: 'imported' }>;

export function useLinkImport() {
  const store = useStore();
  const services = useServices();
  const reviewDraft = useReviewDraft();
  const [state, setState] = useState<LinkImportState>({ status: 'idle' });
  const { runTask, abortTask } = useScreenTask(() =>
    setState({ status: 'idle' }),
  );

  async function readLink(request: LinkRequest, signal: AbortSignal) {
    await waitForAtom(store, isLibraryLoadedAtom);
    const recipe = request.allowsDuplicate
      ? undefined
      : findRecipeByLink(store.get(sortedRecipesAtom), request.url);
    return recipe
      ? ({ status: 'duplicate', recipe } as const)
      : importLink(request.url, services, signal);
  }

  /** A recipe has one `sourceUrl`, so a page reached through a video is kept in the notes. */
  function reviewLink(link: ImportedLink, videoUrl?: string) {
    const { draft, sourceUrl, isVideoSource, photoName } = link;
    const notes = videoUrl
      ? `${draft.notes}\n\nRecipe page: ${sourceUrl}`.trim()
      : draft.notes;
    return reviewDraft(
      { ...draft, notes },
      {
        sourceType: 'link',
        sourceUrl: videoUrl ?? sourceUrl,
        isVideoSource: isVideoSource || videoUrl !== undefined,
        photoName,
      },
    );
  }

  async function startImport(request: LinkRequest) {
    const { result, isAborted } = await runTask(signal => {
      setState({ status: 'loading', request });
      return readLink(request, signal);
    });
    if (result.status === 'imported') {
      const isInReview = !isAborted && reviewLink(result, request.videoUrl);
      if (!isInReview && result.photoName) {
        await deleteImages([result.photoName], services.imageStore);
      }
    } else if (isAborted || result.status === 'cancelled') {
      return;
    } else if (result.status === 'linkedRecipe') {
      const videoUrl = request.videoUrl ?? request.url;
      setState({
        status: 'linkedRecipe',
        request: { url: result.url, videoUrl },
      });
    } else if (result.status === 'duplicate') {
      setState({ ...result, request });
    } else {
      setState({ status: result.status, request });
    }
  }

  return { state, startImport, cancelImport: abortTask };
}
