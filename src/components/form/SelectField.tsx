import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { SheetOption } from '@/components/overlay/OptionSheet';
import { useOverlay } from '@/components/overlay/useOverlay';

import { useFieldStyles } from './useFieldStyles';

interface SelectFieldProps<Value> {
  label: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A field that opens its options in a sheet. */
export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const styles = useFieldStyles();
  const { selectOption } = useOverlay();
  const valueLabel = options.find(option => option.value === value)?.label ?? '';

  async function openOptions(): Promise<void> {
    const selectedValue = await selectOption({ title: label, options, selectedValue: value });
    if (selectedValue !== undefined && selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <Touchable aria-label={`${label}, ${valueLabel}`} onPress={openOptions} style={styles.box}>
        <AppText variant="control" style={styles.value}>
          {valueLabel}
        </AppText>
        <View style={styles.suffix}>
          <Icon name="chevron-down" color="secondaryText" />
        </View>
      </Touchable>
    </View>
  );
}
