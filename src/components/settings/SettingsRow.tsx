import { useWindowLayout } from '../../hooks/useWindowLayout';
import { ListRow, type ListRowProps } from '../ui';

/** With large text the icon and the chevron give their width to the words. */
export function SettingsRow(rowProps: ListRowProps) {
  const { isStacked } = useWindowLayout();
  return (
    <ListRow
      {...rowProps}
      {...(isStacked && { leading: null, trailing: null })}
    />
  );
}
