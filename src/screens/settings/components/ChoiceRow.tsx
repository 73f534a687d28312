import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { SelectOptions } from '@/components/overlay/OptionSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface ChoiceRowProps<Value> extends SelectOptions<Value> {
  leading: ReactNode;
  valueText: string;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens its options in a sheet. */
export function ChoiceRow<Value>({
  leading,
  valueText,
  onChange,
  ...sheetOptions
}: ChoiceRowProps<Value>): ReactElement {
  const { selectOption } = useOverlay();
  const isNarrowLayout = useIsNarrowLayout();

  async function selectValue(): Promise<void> {
    const value = await selectOption(sheetOptions);
    if (value !== undefined) {
      onChange(value);
    }
  }

  return (
    <ListRow
      hasChevron
      title={sheetOptions.title}
      subtitle={isNarrowLayout ? valueText : undefined}
      leading={leading}
      trailing={!isNarrowLayout && valueText}
      onPress={selectValue}
    />
  );
}
