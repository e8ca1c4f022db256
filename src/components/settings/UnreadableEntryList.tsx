import { formatCount } from '../../domain/format';
import type { UnreadableEntry } from '../../services/transfer';
import { NameList } from './NameList';
import { ENTRY_FAILURE_NOTES } from './transferText';

interface UnreadableEntryListProps {
  entries: readonly UnreadableEntry[];
}

export function UnreadableEntryList({ entries }: UnreadableEntryListProps) {
  if (entries.length === 0) {
    return null;
  }
  return (
    <NameList
      isWarning
      title={`Couldn't read ${formatCount(entries.length, 'entry', 'entries')}`}
      entries={entries.map(({ name, reason }) => ({
        name,
        note: ENTRY_FAILURE_NOTES[reason],
      }))}
    />
  );
}
