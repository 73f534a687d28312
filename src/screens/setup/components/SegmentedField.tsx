import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useFieldStyles } from '@/components/form/useFieldStyles';

/** A segmented control with a visible label, like a text field's. */
export function SegmentedField<Value>(
  controlProps: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {controlProps.label}
      </AppText>
      <SegmentedControl {...controlProps} />
    </View>
  );
}
