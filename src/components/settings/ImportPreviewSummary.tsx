import { formatList } from '../../domain/format';
import type { ImportPreview } from '../../services/transfer';
import { Banner } from '../feedback';
import { Column } from '../layout';
import { AppText } from '../ui';
import { NameList } from './NameList';
import {
  describeAdditions,
  FORMAT_LABELS,
  formatRowCounts,
} from './transferText';
import { UnreadableEntryList } from './UnreadableEntryList';

interface ImportPreviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

export function ImportPreviewSummary({
  fileName,
  preview,
}: ImportPreviewSummaryProps) {
  const { formats, recipes, duplicates, settings } = preview;
  const additions = describeAdditions(preview);
  const duplicateCounts = formatRowCounts({
    ...duplicates,
    recipeCount: duplicates.recipeTitles.length,
  });
  const formatLabels = formatList(formats.map(format => FORMAT_LABELS[format]));
  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {additions ? `${additions} to add` : 'Nothing new to add'}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {fileName ? `${formatLabels} · ${fileName}` : formatLabels}
        </AppText>
      </Column>
      <UnreadableEntryList entries={preview.unreadableEntries} />
      {recipes.length > 0 && (
        <NameList
          title="New recipes"
          entries={recipes.map(({ recipe }) => ({ name: recipe.title }))}
        />
      )}
      {duplicateCounts !== '' && (
        <NameList
          title="Duplicates skipped"
          message={`You won't get a second copy of ${duplicateCounts}.`}
          entries={duplicates.recipeTitles.map(name => ({ name }))}
        />
      )}
      {settings && (
        <Banner
          icon="cog-outline"
          tone="neutral"
          message="Your settings, such as the alarm sound and theme, are restored too."
        />
      )}
    </>
  );
}
