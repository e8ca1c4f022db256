import { useEffect, useEffectEvent, useState } from 'react';

import { CameraStep } from '../../components/import/CameraStep';
import { PagesStep } from '../../components/import/PagesStep';
import { RecognitionStep } from '../../components/import/RecognitionStep';
import { ConfirmSheet } from '../../components/modals';
import { TopBar } from '../../components/navigation';
import { formatCount } from '../../domain/format';
import { useImageImport } from '../../hooks/useImageImport';
import { useImportLeaveGuard } from '../../hooks/useImportLeaveGuard';
import { useImportPages } from '../../hooks/useImportPages';
import type { RootScreenProps } from '../../navigation/routes';

const TITLES = { screenshot: 'Screenshots', scan: 'Scan card' };

/** `addingCamera` was opened from the page list, so Back returns there. */
type ScanView = 'camera' | 'pages' | 'addingCamera';

export function ImageImportScreen({
  route,
  navigation,
}: RootScreenProps<'ImageImport'>) {
  const { sourceType } = route.params;
  const isScan = sourceType === 'scan';
  const { pages, addImages, pickPages, movePage, removePage } =
    useImportPages();
  const { state, startImport, finishImport, cancelImport } = useImageImport(
    pages.map(page => page.image),
    sourceType,
  );
  const [scanView, setScanView] = useState<ScanView>('camera');
  const displayPages = () => setScanView('pages');

  const openPicker = useEffectEvent(pickPages);
  useEffect(() => {
    if (!isScan) {
      void openPicker();
    }
  }, [isScan]);

  function getBackHandler() {
    if (state.status !== 'idle') {
      return cancelImport;
    }
    return isScan && scanView === 'addingCamera' ? displayPages : undefined;
  }

  const onBack = getBackHandler();
  const leaveQuestion = useImportLeaveGuard({
    hasInput: pages.length > 0,
    onBack,
  });
  const stepProps = {
    pages,
    header: (
      <TopBar
        title={TITLES[sourceType]}
        leaveKind={onBack ? 'back' : 'close'}
        onLeave={navigation.goBack}
      />
    ),
  };

  function renderStep() {
    if (state.status !== 'idle') {
      return (
        <RecognitionStep
          {...stepProps}
          state={state}
          onFinish={finishImport}
          onCancel={cancelImport}
        />
      );
    }
    if (isScan && scanView !== 'pages') {
      return (
        <CameraStep
          {...stepProps}
          onCapture={image => addImages([image])}
          onDone={displayPages}
          // Unlike replacing the screen, this keeps the captured pages.
          onChooseScreenshots={() =>
            navigation.setParams({ sourceType: 'screenshot' })
          }
        />
      );
    }
    return (
      <PagesStep
        {...stepProps}
        onAdd={isScan ? () => setScanView('addingCamera') : pickPages}
        onMove={movePage}
        onRemove={id => {
          removePage(id);
          if (pages.length === 1) {
            setScanView('camera');
          }
        }}
        onContinue={startImport}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {leaveQuestion && (
        <ConfirmSheet
          title={`Discard ${formatCount(pages.length, 'page')}?`}
          message="The recipe hasn't been imported."
          confirmLabel="Discard"
          cancelLabel="Keep pages"
          {...leaveQuestion}
        />
      )}
    </>
  );
}
