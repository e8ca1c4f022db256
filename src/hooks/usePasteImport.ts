import { useAtom } from 'jotai';
import { useState } from 'react';

import { findLink } from '../domain/import/link';
import { importRecipeText, type TextImportResult } from '../domain/import/text';
import { MAX_TEXT_LENGTH } from '../domain/limits';
import { pasteTextAtom } from '../store';
import { useLeaveGuard } from './useLeaveGuard';
import { useReviewDraft } from './useReviewDraft';
import { useStackNavigation } from './useStackNavigation';
import { useServices } from './useServices';

export type PasteFailure =
  | Exclude<TextImportResult['status'], 'parsed'>
  | 'emptyClipboard';

export function usePasteImport() {
  const { device } = useServices();
  const navigation = useStackNavigation();
  const reviewDraft = useReviewDraft();
  const [text, setText] = useAtom(pasteTextAtom);
  const [failure, setFailure] = useState<PasteFailure | null>(null);
  const leaveQuestion = useLeaveGuard({
    hasUnsavedInput: () => text.trim() !== '',
    discardInput: () => setText(''),
  });
  const isOneWord = /^\S+$/.test(text.trim());
  const link = isOneWord || failure === 'noRecipe' ? findLink(text) : null;

  function changeText(nextText: string) {
    const isTooLong = nextText.length > MAX_TEXT_LENGTH;
    setFailure(isTooLong ? 'tooLong' : null);
    if (!isTooLong) {
      setText(nextText);
    }
  }

  function importLink(url: string) {
    if (isOneWord) {
      setText('');
    }
    navigation.replace('LinkImport', { url });
  }

  return {
    text,
    failure,
    leaveQuestion,
    changeText,
    /** Null unless the text is a link rather than a recipe. */
    importLink: link === null ? null : () => importLink(link),
    async pasteClipboard() {
      const clipboardText = await device.readClipboardText().catch(() => '');
      if (clipboardText.trim() === '') {
        setFailure('emptyClipboard');
      } else {
        changeText(text.trim() ? `${text}\n${clipboardText}` : clipboardText);
      }
    },
    importText() {
      const result = importRecipeText(text);
      if (result.status !== 'parsed') {
        setFailure(result.status);
      } else if (reviewDraft(result.draft, { sourceType: 'paste' })) {
        setText('');
      }
    },
    startEmptyRecipe() {
      reviewDraft(
        {
          title: '',
          listedServings: null,
          ingredients: [],
          steps: [],
          notes: '',
        },
        { sourceType: 'paste' },
      );
    },
  };
}
