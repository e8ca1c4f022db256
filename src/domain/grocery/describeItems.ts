import {
  applyTextEdits,
  inflectName,
  joinSegments,
  memoizeByText,
  segmentIngredientText,
  type TextSegment,
} from '../amount';
import { type GroceryEntry, parseEntry } from './parseEntry';
import { multiplyQuantity } from './readQuantities';
import { formatQuantity, sumQuantities } from './sumQuantities';
import type { GroceryItem, GroceryRow } from './types';

type Description = Pick<GroceryRow, 'segments' | 'isUnscaled'>;
type ScaledText = [text: string, factor: number];

/** Keeps an adjective only when every line has it: large and small eggs are "eggs". */
function chooseName(entries: GroceryEntry[]): string {
  const sharesAdjectives = entries.every(
    entry => entry.fullNameKey === entries[0]?.fullNameKey,
  );
  const names = entries.map(entry =>
    sharesAdjectives ? entry.fullName : entry.baseName,
  );
  // The last name in code point order is the lowercase, plural one.
  return names.sort().pop() ?? '';
}

function describeMergedLines(lines: ScaledText[]): Description {
  const entries = lines.map(([text]) => parseEntry(text));
  const totals = sumQuantities(
    lines.flatMap(([text, factor]) =>
      parseEntry(text).quantities.map(quantity =>
        multiplyQuantity(quantity, factor),
      ),
    ),
  );
  const amounts = totals.map(formatQuantity);
  let name = chooseName(entries);
  const endsWithCount = totals.length > 0 && !totals[totals.length - 1]?.unit;
  if (endsWithCount) {
    const span = { startIndex: 0, endIndex: name.length };
    name = joinSegments(
      applyTextEdits(
        name,
        inflectName(
          name,
          span,
          amounts.length > 1 || amounts[0]?.isPlural === true,
        ),
      ),
    );
  }
  if (amounts.length === 0) {
    return { segments: [{ text: name, kind: 'plain' }], isUnscaled: false };
  }
  const hasUnmeasuredLine = entries.some(
    entry => entry.quantities.length === 0,
  );
  const segments: TextSegment[] = [
    { text: amounts.map(amount => amount.text).join(' + '), kind: 'amount' },
    {
      text: ` ${name}${hasUnmeasuredLine ? ', plus extra' : ''}`,
      kind: 'plain',
    },
  ];
  return { segments, isUnscaled: false };
}

// The list is regrouped after every tap, while few rows change.
const describeSerializedLines = memoizeByText(
  (serializedLines): Description => {
    const lines: ScaledText[] = JSON.parse(serializedLines);
    const [first] = lines;
    return first && lines.length === 1
      ? segmentIngredientText(...first)
      : describeMergedLines(lines);
  },
);

/** One item keeps its own wording; several, which share a merge key, are summed. */
export const describeItems = (items: GroceryItem[]) =>
  describeSerializedLines(
    JSON.stringify(items.map(item => [item.text, item.factor])),
  );
