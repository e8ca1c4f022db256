import { useState } from 'react';

import type { RecipeDraft } from '../domain/recipe/types';
import { deleteImages } from '../services/deleteImages';
import { copySourceImages, recognizeRecipe } from '../services/imageImport';
import type { CapturedImage } from '../services/images';
import { useReviewDraft } from './useReviewDraft';
import { useScreenTask } from './useScreenTask';
import { useServices } from './useServices';

export type ImageImportFailure = 'noText' | 'tooManyLines' | 'copyFailed';

export type ImageImportState =
  | { status: 'idle' }
  | { status: 'reading'; pageIndex: number }
  | { status: 'incomplete'; draft: RecipeDraft; skippedIndexes: number[] }
  | { status: 'failed'; failure: ImageImportFailure };

export function useImageImport(
  images: readonly CapturedImage[],
  sourceType: 'screenshot' | 'scan',
) {
  const { recognizeText, imageStore } = useServices();
  const reviewDraft = useReviewDraft();
  const [state, setState] = useState<ImageImportState>({ status: 'idle' });
  const clearState = () => setState({ status: 'idle' });
  const { runTask, abortTask } = useScreenTask(clearState);

  /** Copies the images only now, so that a failed recognition leaves no files. */
  async function finishImport(draft: RecipeDraft) {
    const { result: sourceImages, isAborted } = await runTask(() => {
      setState({ status: 'reading', pageIndex: images.length - 1 });
      return copySourceImages(images, imageStore);
    });
    if (!sourceImages) {
      if (!isAborted) {
        setState({ status: 'failed', failure: 'copyFailed' });
      }
    } else if (isAborted || !reviewDraft(draft, { sourceType, sourceImages })) {
      const names = sourceImages.map(({ name }) => name);
      await deleteImages(names, imageStore);
    }
  }

  async function startImport() {
    const { result } = await runTask(signal =>
      recognizeRecipe(images, recognizeText, {
        signal,
        onProgress: pageIndex => setState({ status: 'reading', pageIndex }),
      }),
    );
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status !== 'recognized') {
      setState({ status: 'failed', failure: result.status });
    } else if (result.skippedIndexes.length > 0) {
      setState({ ...result, status: 'incomplete' });
    } else {
      await finishImport(result.draft);
    }
  }

  return {
    state,
    startImport,
    finishImport,
    cancelImport() {
      abortTask();
      clearState();
    },
  };
}
