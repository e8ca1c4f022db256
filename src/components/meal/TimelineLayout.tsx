import type { ComponentProps, ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { ScrollPane, SplitView } from '../layout';
import { EmptyTimeline } from './EmptyTimeline';
import { TimelineList } from './TimelineList';

interface TimelineLayoutProps extends ComponentProps<typeof TimelineList> {
  /** Above the timeline on a phone, and beside it with two panes. */
  children: ReactNode;
  paneRef?: RefObject<ScrollView | null>;
}

export function TimelineLayout({
  children,
  paneRef,
  header,
  ...listProps
}: TimelineLayoutProps) {
  const { isTwoPane } = useWindowLayout();
  return isTwoPane ? (
    <SplitView
      primary={<ScrollPane ref={paneRef}>{children}</ScrollPane>}
      secondary={
        listProps.meal.dishes.length > 0 ? (
          <TimelineList {...listProps} header={header} />
        ) : (
          <EmptyTimeline />
        )
      }
    />
  ) : (
    <TimelineList
      {...listProps}
      header={
        <>
          {children}
          {header}
        </>
      }
    />
  );
}
