import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/common/Chip';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/screenContentStyle';
import type { SheetOption } from '@/components/overlay/OptionSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import { AUDIT_ACTIONS } from '@/domain/audit';
import type { AuditFilter } from '@/domain/auditLog';
import { useToolRecords } from '@/hooks/useTools';
import { ACTION_ICONS } from '@/screens/audit/actionIcons';

import { PeriodChip } from './PeriodChip';

interface AuditFilterChipsProps {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

export function AuditFilterChips({ filter, onChange }: AuditFilterChipsProps): ReactElement {
  const { t } = useTranslation('audit');
  const toolRecords = useToolRecords().data ?? [];
  // A replacement takes over the broken tool's name, so only the serial tells them apart.
  const toolOptions = toolRecords.map(({ serial, name }) => ({
    value: serial,
    label: serial,
    description: name,
  }));
  const actionOptions = AUDIT_ACTIONS.map(action => ({
    value: action,
    label: t(`actions.${action}`),
    ...ACTION_ICONS[action],
  }));

  return (
    <View style={styles.container}>
      <ChipRow>
        <PeriodChip period={filter.period} onChange={period => onChange({ ...filter, period })} />
        <FilterChip
          title={t('filters.tool')}
          options={[{ value: null, label: t('filters.allTools') }, ...toolOptions]}
          value={filter.toolSerial}
          onChange={toolSerial => onChange({ ...filter, toolSerial })}
        />
        <FilterChip
          title={t('filters.action')}
          options={[
            { value: null, label: t('filters.allActions'), icon: 'format-list-bulleted' },
            ...actionOptions,
          ]}
          value={filter.action}
          onChange={action => onChange({ ...filter, action })}
        />
      </ChipRow>
    </View>
  );
}

interface FilterChipProps<Value> {
  title: string;
  /** The option whose value is null turns the filter off. */
  options: SheetOption<Value | null>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterChip<Value extends string>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { selectOption } = useOverlay();
  const label = options.find(option => option.value === value)?.label ?? String(value);

  async function openOptions(): Promise<void> {
    const selectedValue = await selectOption({ title, options, selectedValue: value });
    if (selectedValue !== undefined) {
      onChange(selectedValue);
    }
  }

  return <Chip hasMenu label={label} isSelected={value !== null} onPress={openOptions} />;
}

const styles = StyleSheet.create({
  container: { ...SCREEN_CONTENT_STYLE, flexGrow: 0, paddingBottom: 8 },
});
