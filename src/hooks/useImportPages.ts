import { useCallback, useRef, useState } from 'react';

import { MAX_SOURCE_IMAGE_COUNT } from '../domain/limits';
import type { CapturedImage } from '../services/images';
import { createId } from '../store';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

export interface ImportPage {
  id: string;
  image: CapturedImage;
}

/** The images of one import, in reading order. */
export function useImportPages() {
  const { pickImages } = useServices();
  const showToast = useShowToast();
  const [pages, setPages] = useState<ImportPage[]>([]);
  const isPickingRef = useRef(false);
  const remainingCount = MAX_SOURCE_IMAGE_COUNT - pages.length;

  const addImages = useCallback((images: readonly CapturedImage[]) => {
    const addedPages = images.map(image => ({ id: createId(), image }));
    setPages(current =>
      [...current, ...addedPages].slice(0, MAX_SOURCE_IMAGE_COUNT),
    );
  }, []);

  async function pickPages() {
    // The picker reads a limit of 0 as unlimited.
    if (isPickingRef.current || remainingCount === 0) {
      return;
    }
    isPickingRef.current = true;
    try {
      addImages(await pickImages(remainingCount));
    } catch {
      showToast({
        tone: 'warning',
        message: "Couldn't open your photos. Try again.",
      });
    }
    isPickingRef.current = false;
  }

  function movePage(fromIndex: number, toIndex: number) {
    setPages(current => {
      const reordered = [...current];
      reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
      return reordered;
    });
  }

  const removePage = (id: string) =>
    setPages(current => current.filter(page => page.id !== id));

  return { pages, addImages, pickPages, movePage, removePage };
}
