import type { RecognizedPage } from '../domain/import/recognition';
import { parseRecognizedPages } from '../domain/import/scan';
import { hasLines, hasTooManyLines } from '../domain/recipe/lineCount';
import type { RecipeDraft, SourceImage } from '../domain/recipe/types';
import { deleteImages } from './deleteImages';
import type { CapturedImage, ImageStore, RecognizeText } from './images';

export type RecognitionResult =
  | { status: 'recognized'; draft: RecipeDraft; skippedIndexes: number[] }
  | { status: 'noText' | 'tooManyLines' | 'cancelled' };

interface RecognitionOptions {
  signal: AbortSignal;
  /** Called before the image at `index` is read. */
  onProgress: (index: number) => void;
}

/** Reads `images` in order and skips each one that fails or has no text. Never rejects. */
export async function recognizeRecipe(
  images: readonly CapturedImage[],
  recognizeText: RecognizeText,
  { signal, onProgress }: RecognitionOptions,
): Promise<RecognitionResult> {
  const pages: RecognizedPage[] = [];
  for (const image of images) {
    onProgress(pages.length);
    const lines = await recognizeText(image).catch(() => []);
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    // A skipped image keeps its index, which `SourceRegion.imageIndex` refers to.
    pages.push({ width: image.width, height: image.height, lines });
  }
  const draft = parseRecognizedPages(pages);
  if (!draft || !hasLines(draft)) {
    return { status: 'noText' };
  }
  if (hasTooManyLines(draft)) {
    return { status: 'tooManyLines' };
  }
  const skippedIndexes = pages.flatMap(({ lines }, index) =>
    lines.length === 0 ? [index] : [],
  );
  return { status: 'recognized', draft, skippedIndexes };
}

/** Copies all of `images` into `imageStore`. If one fails, deletes the others and resolves to null. */
export async function copySourceImages(
  images: readonly CapturedImage[],
  imageStore: ImageStore,
): Promise<SourceImage[] | null> {
  const copies: SourceImage[] = [];
  try {
    for (const { uri, width, height } of images) {
      copies.push({ name: await imageStore.copyImage(uri), width, height });
    }
    return copies;
  } catch {
    await deleteImages(
      copies.map(({ name }) => name),
      imageStore,
    );
    return null;
  }
}
