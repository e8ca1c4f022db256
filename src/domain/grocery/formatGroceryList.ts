import { getRowText } from './changeItems';
import type { GroceryRow, GrocerySection } from './types';

function formatRow(row: GroceryRow): string {
  const marker = row.checked ? '✓' : '•';
  const scaleNote = row.isUnscaled ? ' (not scaled)' : '';
  const checkedNote = row.checkedText
    ? ` (already have ${row.checkedText})`
    : '';
  return `${marker} ${getRowText(row)}${scaleNote}${checkedNote}`;
}

/** Plain text for sharing. Checked rows keep their position instead of moving last. */
export function formatGroceryList(sections: GrocerySection[]): string {
  return sections
    .map(({ title, rows }) => {
      const orderedRows = [...rows].sort((a, b) => a.position - b.position);
      return [title, ...orderedRows.map(formatRow)].join('\n');
    })
    .join('\n\n');
}
