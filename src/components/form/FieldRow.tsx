import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Fits five digits and a unit at the default font size. */
const MIN_FIELD_WIDTH = 92;

/** Short fields side by side. They wrap before a value would be cut off. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 8 },
  cell: { flex: 1 },
});
