import type { ReactNode } from 'react';

import { MAX_SOURCE_IMAGE_COUNT } from '../../domain/limits';
import { IllustratedMessage } from '../feedback';
import { AppButton } from '../forms';
import { Screen } from '../layout';
import { PageList, type PageListProps } from './PageList';

interface PagesStepProps extends PageListProps {
  header: ReactNode;
  onContinue: () => void;
}

export function PagesStep({
  header,
  onContinue,
  ...listProps
}: PagesStepProps) {
  if (listProps.pages.length === 0) {
    return (
      <Screen header={header}>
        <IllustratedMessage
          artwork="recipes"
          title="No screenshots yet"
          message={`Choose up to ${MAX_SOURCE_IMAGE_COUNT} pictures of one recipe. They're read on this device.`}>
          <AppButton label="Choose screenshots" onPress={listProps.onAdd} />
        </IllustratedMessage>
      </Screen>
    );
  }
  return (
    <Screen
      scrolls={false}
      header={header}
      footer={<AppButton label="Continue" onPress={onContinue} />}>
      <PageList {...listProps} />
    </Screen>
  );
}
