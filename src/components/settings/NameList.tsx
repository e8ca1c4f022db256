import { useState } from 'react';

import { AppButton } from '../forms';
import { Column } from '../layout';
import { AppText, Card, Divider } from '../ui';

export interface NamedEntry {
  name: string;
  note?: string;
}

interface NameListProps {
  title: string;
  message?: string;
  entries: readonly NamedEntry[];
  isWarning?: boolean;
}

const INITIAL_ENTRY_COUNT = 5;
const PAGE_SIZE = 50;

/** A card of names that grows a page at a time, because a file can hold thousands. */
export function NameList({
  title,
  message,
  entries,
  isWarning,
}: NameListProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  const nextCount = Math.min(PAGE_SIZE, entries.length - visibleCount);
  return (
    <Card tone={isWarning ? 'warning' : 'outlined'}>
      <Column gap="none">
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" color="secondaryText">
            {message}
          </AppText>
        ) : null}
      </Column>
      {entries.slice(0, visibleCount).map(({ name, note }, index) => (
        <Column key={index}>
          <Divider />
          <AppText variant="detail">
            {name}
            {note ? (
              <AppText variant="inherit" color="secondaryText">
                {` · ${note}`}
              </AppText>
            ) : null}
          </AppText>
        </Column>
      ))}
      {nextCount > 0 && (
        <AppButton
          variant="text"
          label={`Show ${nextCount} more`}
          accessibilityLabel={`Show ${nextCount} more, ${title}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
