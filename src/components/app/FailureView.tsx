import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IllustratedMessage } from '../feedback';
import { ScrollPane } from '../layout';

interface FailureViewProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces the whole app, so it cannot use Screen, which needs a navigator. */
export function FailureView(props: FailureViewProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollPane>
        <IllustratedMessage artwork="problem" {...props} />
      </ScrollPane>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
