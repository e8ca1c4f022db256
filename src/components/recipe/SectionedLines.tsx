import { Fragment, type ReactNode } from 'react';

import { AppText } from '../ui';

interface SectionedLinesProps<Line> {
  lines: readonly Line[];
  renderLine: (line: Line, index: number) => ReactNode;
}

/** Renders `lines` with a subheading wherever their section changes. */
export function SectionedLines<Line extends { id: string; section?: string }>({
  lines,
  renderLine,
}: SectionedLinesProps<Line>) {
  return lines.map((line, index) => (
    <Fragment key={line.id}>
      {line.section && line.section !== lines[index - 1]?.section ? (
        <AppText
          role="heading"
          variant="detail"
          weight="semibold"
          color="secondaryText">
          {line.section}
        </AppText>
      ) : null}
      {renderLine(line, index)}
    </Fragment>
  ));
}
