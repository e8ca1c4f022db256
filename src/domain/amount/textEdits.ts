import type { TextEdit, TextSegment } from './types';

/** Applies `edits` in text order. An edit that overlaps an earlier one is dropped. */
export function applyTextEdits(text: string, edits: TextEdit[]): TextSegment[] {
  const segments: TextSegment[] = [];
  const appendSegment = (segmentText: string, kind: TextSegment['kind']) => {
    const previous = segments[segments.length - 1];
    if (previous?.kind === kind) {
      previous.text += segmentText;
    } else if (segmentText) {
      segments.push({ text: segmentText, kind });
    }
  };
  let index = 0;
  for (const edit of [...edits].sort((a, b) => a.startIndex - b.startIndex)) {
    if (edit.startIndex >= index) {
      appendSegment(text.slice(index, edit.startIndex), 'plain');
      appendSegment(edit.text, edit.kind);
      index = edit.endIndex;
    }
  }
  appendSegment(text.slice(index), 'plain');
  return segments;
}

export const joinSegments = (segments: TextSegment[]) =>
  segments.map(segment => segment.text).join('');
