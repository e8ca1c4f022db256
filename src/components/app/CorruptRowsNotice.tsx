import { formatCount, formatList } from '../../domain/format';
import { useCorruptRows } from '../../hooks/useStorageStatus';
import { Banner } from '../feedback';

const MAX_NAME_COUNT = 5;

export function CorruptRowsNotice() {
  const { corruptRows, dismissCorruptRows } = useCorruptRows();
  if (corruptRows.length === 0) {
    return null;
  }
  const names = corruptRows.slice(0, MAX_NAME_COUNT).map(row => row.name);
  const otherCount = corruptRows.length - names.length;
  const others = otherCount > 0 ? [formatCount(otherCount, 'other item')] : [];
  return (
    <Banner
      icon="file-alert-outline"
      title={`${formatList([...names, ...others])} couldn't be read.`}
      message="Everything else is here, and nothing was deleted."
      action={{ label: 'OK', onPress: dismissCorruptRows }}
    />
  );
}
