import type { FileImport } from '../../hooks/useFileImport';
import { IllustratedMessage } from '../feedback';
import { ImportIntro } from './ImportIntro';
import { ImportPreviewSummary } from './ImportPreviewSummary';
import { ImportResultSummary } from './ImportResultSummary';
import { TransferProgress } from './TransferProgress';
import { FILE_FAILURE_TEXTS } from './transferText';
import { UnreadableEntryList } from './UnreadableEntryList';

interface FileImportBodyProps {
  fileImport: FileImport;
}

export function FileImportBody({
  fileImport: { state, fraction },
}: FileImportBodyProps) {
  switch (state.name) {
    case 'idle':
    case 'picking':
      return <ImportIntro />;
    case 'reading':
      return (
        <IllustratedMessage
          artwork="recipes"
          title="Reading your file"
          message={state.fileName}>
          <TransferProgress label="Reading…" fraction={fraction} />
        </IllustratedMessage>
      );
    case 'refused':
      return (
        <>
          <IllustratedMessage
            artwork="problem"
            {...FILE_FAILURE_TEXTS[state.reason]}
          />
          <UnreadableEntryList entries={state.entries} />
        </>
      );
    case 'preview':
      return (
        <ImportPreviewSummary
          fileName={state.fileName}
          preview={state.preview}
        />
      );
    case 'adding':
      return (
        <IllustratedMessage
          artwork="recipes"
          title="Adding your recipes"
          message="Keep Suppertide open until this finishes.">
          <TransferProgress label="Adding…" fraction={fraction} />
        </IllustratedMessage>
      );
    case 'result':
      return (
        <ImportResultSummary
          result={state.result}
          needsReview={state.needsReview}
        />
      );
  }
}
