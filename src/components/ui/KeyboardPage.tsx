import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Page } from './Page';

/** A page that ends above the keyboard. Android no longer resizes the window for it, so both platforms pad. */
export function KeyboardPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
