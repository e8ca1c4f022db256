import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SectionTitle } from '../layout';
import { Card, Divider } from '../ui';

interface SettingsGroupProps {
  title?: string;
  /** Displayed between the title and the rows. */
  notice?: ReactNode;
  children: ReactNode;
}

/** Rows in one card, with a divider between each pair. */
export function SettingsGroup({ title, notice, children }: SettingsGroupProps) {
  return (
    <Column>
      {title ? <SectionTitle title={title} /> : null}
      {notice}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: 2 } });
