import { useStore } from 'jotai';

import { editorDraftAtom, releaseImagesAtom } from '../store';
import { useEditRecipe } from './useEditorDraft';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

/** Sets or removes the photo of the editor draft. */
export function useRecipePhoto() {
  const store = useStore();
  const { pickImages, imageStore } = useServices();
  const editRecipe = useEditRecipe();
  const showToast = useShowToast();

  function setPhotoName(photoName: string | null) {
    const draft = store.get(editorDraftAtom);
    if (draft) {
      editRecipe(recipe => ({ ...recipe, photoName }));
      store.set(releaseImagesAtom, draft.recipe);
    }
  }

  return {
    removePhoto: () => setPhotoName(null),
    async choosePhoto() {
      try {
        const [image] = await pickImages(1);
        if (image) {
          setPhotoName(await imageStore.copyImage(image.uri));
        }
      } catch {
        showToast({
          tone: 'warning',
          message: "Couldn't add this photo. Try another.",
        });
      }
    },
  };
}
