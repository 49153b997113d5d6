import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

interface RowNotesProps {
  children: ReactNode;
}

/** Sits under a row, and takes no room while it has nothing to say. */
export function RowNotes({ children }: RowNotesProps) {
  return Children.toArray(children).length > 0 && <View style={styles.notes}>{children}</View>;
}

const styles = StyleSheet.create({
  notes: { gap: space.tight, paddingBottom: space.gap },
});
