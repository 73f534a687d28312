import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { SelectOptions } from '@/components/overlay/OptionSheet';
import { useOverlay } from '@/components/overlay/useOverlay';

interface ChoiceRowProps<Value> extends SelectOptions<Value> {
  leading: ReactNode;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens its options in a sheet. */
export function ChoiceRow<Value>({
  leading,
  onChange,
  ...sheetOptions
}: ChoiceRowProps<Value>): ReactElement {
  const { selectOption } = useOverlay();
  const { title, options, selectedValue } = sheetOptions;

  async function selectValue(): Promise<void> {
    const value = await selectOption(sheetOptions);
    if (value !== undefined) {
      onChange(value);
    }
  }

  return (
    <ListRow
      hasChevron
      title={title}
      leading={leading}
      trailing={options.find(option => option.value === selectedValue)?.label}
      onPress={selectValue}
    />
  );
}
