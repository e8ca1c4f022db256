import { useStore } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ReadableFile } from '../services/files';
import {
  applyImport,
  previewImport,
  type ImportPreview,
  type ImportResult,
  type ImportTarget,
  type RefusalReason,
  type UnreadableEntry,
} from '../services/transfer';
import { addLibraryDataAtom, createId, updateSettingsAtom } from '../store';
import { useServices } from './useServices';
import { useTransferTask, type TransferOptions } from './useTransferTask';

/** `unavailable` is a file that the system could not deliver. */
export type FileFailure = Exclude<RefusalReason, 'cancelled'> | 'unavailable';

export type FileImportState =
  | { name: 'idle' | 'picking' | 'adding' }
  | { name: 'reading'; fileName: string }
  | { name: 'refused'; reason: FileFailure; entries: UnreadableEntry[] }
  | { name: 'preview'; fileName: string; preview: ImportPreview }
  | { name: 'result'; result: ImportResult; needsReview: boolean };

const IDLE_STATE: FileImportState = { name: 'idle' };

export function useFileImport() {
  const store = useStore();
  const { clock, files, imageStore } = useServices();
  const { fraction, runTask, cancelTask, readLibraryData } = useTransferTask();
  const [state, setState] = useState<FileImportState>(IDLE_STATE);
  const fileRef = useRef<ReadableFile | null>(null);

  const closeFile = useCallback(() => {
    // The copy is in the cache directory, so the system removes it if closing fails.
    fileRef.current?.close().catch(() => {});
    fileRef.current = null;
  }, []);

  useEffect(() => closeFile, [closeFile]);

  /** A preview reads its images from the file; every other outcome releases it. */
  function finishStage(nextState: FileImportState) {
    if (nextState.name !== 'preview') {
      closeFile();
    }
    setState(nextState);
  }

  const target: ImportTarget = {
    imageStore,
    clock,
    async addBatch(rows) {
      if (!(await store.set(addLibraryDataAtom, rows))) {
        throw new Error('addLibraryDataAtom did not write the batch');
      }
    },
    restoreSettings: settings => store.set(updateSettingsAtom, settings),
  };

  async function previewPickedFile(
    options: TransferOptions,
  ): Promise<FileImportState> {
    const file = await files.pickFile();
    if (!file) {
      return IDLE_STATE;
    }
    fileRef.current = file;
    setState({ name: 'reading', fileName: file.name });
    const data = await readLibraryData(options.signal);
    if (!data) {
      return IDLE_STATE;
    }
    const context = { ...options, now: clock.getNow(), createId };
    const preview = await previewImport(file, data, context);
    if (preview.status === 'ready') {
      return { name: 'preview', fileName: file.name, preview };
    }
    const { reason, unreadableEntries } = preview;
    return reason === 'cancelled'
      ? IDLE_STATE
      : { name: 'refused', reason, entries: unreadableEntries };
  }

  return {
    state,
    fraction: fraction ?? 0,
    cancelTask,
    discardPreview: () => finishStage(IDLE_STATE),
    chooseFile: () =>
      runTask(async options => {
        finishStage({ name: 'picking' });
        try {
          finishStage(await previewPickedFile(options));
        } catch {
          finishStage({ name: 'refused', reason: 'unavailable', entries: [] });
        }
      }),
    confirmImport: (preview: ImportPreview) =>
      runTask(async options => {
        setState({ name: 'adding' });
        const result = await applyImport(preview, target, options);
        const needsReview = preview.recipes
          .slice(0, result.recipeCount)
          .some(({ format }) => format !== 'backup');
        finishStage({ name: 'result', result, needsReview });
      }),
  };
}

export type FileImport = ReturnType<typeof useFileImport>;
