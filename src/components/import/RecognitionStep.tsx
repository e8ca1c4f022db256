import type { ReactNode } from 'react';

import { formatList } from '../../domain/format';
import { MAX_RECIPE_LINE_COUNT } from '../../domain/limits';
import type { RecipeDraft } from '../../domain/recipe/types';
import type {
  ImageImportFailure,
  ImageImportState,
} from '../../hooks/useImageImport';
import type { ImportPage } from '../../hooks/useImportPages';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AppButton } from '../forms';
import { Screen } from '../layout';
import { ProblemScreen } from './ProblemScreen';
import { ReadingProgress } from './ReadingProgress';

interface RecognitionStepProps {
  header: ReactNode;
  pages: readonly ImportPage[];
  state: Exclude<ImageImportState, { status: 'idle' }>;
  onFinish: (draft: RecipeDraft) => void;
  onCancel: () => void;
}

const FAILURE_TEXTS: Record<
  ImageImportFailure,
  { title: string; message: string }
> = {
  noText: {
    title: "Couldn't read any text",
    message: 'Try a sharper, brighter picture, or paste the text.',
  },
  tooManyLines: {
    title: 'This recipe is too long',
    message: `A recipe holds up to ${MAX_RECIPE_LINE_COUNT} ingredients and steps. Remove some pages and try again.`,
  },
  copyFailed: {
    title: "Couldn't save the pages",
    message: 'Free up some space on this device and try again.',
  },
};

function describeSkippedPages(indexes: readonly number[]) {
  const numbers = formatList(indexes.map(index => String(index + 1)));
  const isPlural = indexes.length > 1;
  return {
    title: `Couldn't read ${isPlural ? 'pages' : 'page'} ${numbers}`,
    message: `${
      isPlural ? 'They were' : 'It was'
    } skipped, so part of the recipe may be missing.`,
  };
}

/** The progress of recognition, or what stopped it. */
export function RecognitionStep({
  header,
  pages,
  state,
  onFinish,
  onCancel,
}: RecognitionStepProps) {
  const navigation = useStackNavigation();
  const backAction = { label: 'Back to pages', onPress: onCancel };
  const pasteAction = {
    label: 'Paste text',
    onPress: () => navigation.replace('PasteImport'),
  };
  switch (state.status) {
    case 'reading':
      return (
        <Screen
          header={header}
          footer={
            <AppButton variant="outline" label="Cancel" onPress={onCancel} />
          }>
          <ReadingProgress pages={pages} pageIndex={state.pageIndex} />
        </Screen>
      );
    case 'incomplete':
      return (
        <ProblemScreen
          header={header}
          {...describeSkippedPages(state.skippedIndexes)}
          primaryAction={{
            label: 'Continue',
            onPress: () => onFinish(state.draft),
          }}
          secondaryAction={backAction}
        />
      );
    case 'failed':
      return (
        <ProblemScreen
          header={header}
          {...FAILURE_TEXTS[state.failure]}
          primaryAction={backAction}
          secondaryAction={state.failure === 'noText' ? pasteAction : undefined}
        />
      );
  }
}
