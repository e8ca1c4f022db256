import type { GroceryRow } from '../../domain/grocery';

/** "3 of 8 left to buy". */
export function formatRemainingCount(rows: readonly GroceryRow[]): string {
  const remainingCount = rows.filter(row => !row.checked).length;
  return remainingCount === 0
    ? 'All checked off'
    : `${remainingCount} of ${rows.length} left to buy`;
}
