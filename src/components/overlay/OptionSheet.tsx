import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SCREEN_MARGIN } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { SheetContent } from './SheetContent';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  /** For a disabled option, the reason. */
  description?: string;
  icon?: IconName;
  /** Colours the icon. `nok` marks a destructive option. */
  tone?: Tone;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

export interface SelectOptions<Value> {
  title: string;
  subtitle?: string;
  options: SheetOption<Value>[];
  /** Makes the options radio buttons. */
  selectedValue?: Value;
}

interface OptionSheetProps<Value> extends SelectOptions<Value> {
  onSelect(value: Value): void;
}

export function OptionSheet<Value>({
  title,
  subtitle,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<Value>): ReactElement {
  const hasSelection = selectedValue !== undefined;
  return (
    <SheetContent title={title} subtitle={subtitle}>
      <View style={styles.options}>
        <ListCard>
          {options.map(({ value, label, description, icon, tone, leading, isDisabled }, index) => (
            <ListRow
              key={index}
              role={hasSelection ? 'radio' : 'button'}
              aria-checked={hasSelection ? value === selectedValue : undefined}
              title={label}
              titleColor={tone === 'nok' ? 'nok' : 'text'}
              subtitle={description}
              leading={icon ? <IconTile icon={icon} tone={tone} /> : leading}
              trailing={value === selectedValue && <Icon name="check-circle" color="ok" />}
              isDisabled={isDisabled}
              onPress={() => onSelect(value)}
            />
          ))}
        </ListCard>
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SCREEN_MARGIN },
});
