import type { ImportResult } from '../../services/transfer';
import { IllustratedMessage } from '../feedback';
import { MissingImageList } from './MissingImageList';
import { formatRowCounts } from './transferText';

interface ImportResultSummaryProps {
  result: ImportResult;
  needsReview: boolean;
}

function describeResult(result: ImportResult, needsReview: boolean) {
  const rowCounts = formatRowCounts(result);
  switch (result.status) {
    case 'completed':
      return {
        title: rowCounts ? `Added ${rowCounts}` : 'Settings restored',
        message: needsReview
          ? 'Recipes from other apps are marked Needs review until you confirm their step times.'
          : undefined,
      };
    case 'cancelled':
      return {
        title: 'Import stopped',
        message: rowCounts
          ? `Added ${rowCounts}. Choose the same file again to add the rest.`
          : 'Nothing was added.',
      };
    case 'failed':
      return {
        title: "Couldn't save everything",
        message: `${
          rowCounts && `Saved ${rowCounts}. `
        }Free up some space on your phone, then choose the same file again to add the rest.`,
      };
  }
}

export function ImportResultSummary({
  result,
  needsReview,
}: ImportResultSummaryProps) {
  return (
    <>
      <IllustratedMessage
        artwork={result.status === 'completed' ? 'served' : 'problem'}
        {...describeResult(result, needsReview)}
      />
      <MissingImageList missingImages={result.missingImages} />
    </>
  );
}
