import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { type FieldState, hasError } from '@/domain/psetForm/fieldState';
import { changeSettings, changeUnits } from '@/domain/psetForm/form';
import { TORQUE_UNIT_SYMBOLS, TORQUE_UNITS } from '@/domain/units';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';

import { ExpandableCard } from './ExpandableCard';
import { ParameterRow } from './ParameterRow';

interface CommonSettingsCardProps {
  fields: FieldState[];
  reverseAllowed: boolean;
}

export const CommonSettingsCard = memo(function CommonSettingsCard({
  fields,
  reverseAllowed,
}: CommonSettingsCardProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets']);
  const { units, updateForm } = useEditorContext();
  const { formatValueWithUnit } = usePsetFormatters(units);
  const [isExpanded, setIsExpanded] = useState(false);
  const expandCard = useCallback(() => setIsExpanded(true), []);

  const batchCount = fields.find(({ field }) => field === 'batchCount')?.value;
  const speedRpm = fields.find(({ field }) => field === 'speedRpm')?.value;
  const summaryParts = [
    TORQUE_UNIT_SYMBOLS[units],
    batchCount ? t('commonSettings.batch', { batchCount }) : t('commonSettings.noBatch'),
    t(reverseAllowed ? 'commonSettings.reverseOn' : 'commonSettings.reverseOff'),
    formatValueWithUnit('speedRpm', speedRpm),
  ];

  return (
    <ExpandableCard
      icon="tune"
      title={t('sections.common')}
      summary={summaryParts.join(' · ')}
      isExpanded={isExpanded || hasError(fields)}
      onToggle={() => setIsExpanded(!isExpanded)}
      footer={
        <SwitchRow
          title={t('psets:fields.reverseAllowed')}
          subtitle={t('commonSettings.reverseDescription')}
          value={reverseAllowed}
          onChange={value => updateForm(form => changeSettings(form, { reverseAllowed: value }))}
        />
      }
    >
      <View style={styles.group}>
        <AppText variant="label" color="secondaryText">
          {t('psets:fields.units')}
        </AppText>
        <SegmentedControl
          label={t('psets:fields.units')}
          options={TORQUE_UNITS.map(value => ({ value, label: TORQUE_UNIT_SYMBOLS[value] }))}
          value={units}
          onChange={value => updateForm(form => changeUnits(form, value))}
        />
      </View>
      <View style={styles.group}>
        <ParameterRow fields={fields} onEdit={expandCard} />
        <AppText variant="detail" color="secondaryText">
          {t('commonSettings.batchDescription')}
        </AppText>
      </View>
    </ExpandableCard>
  );
}, isEqual);

const styles = StyleSheet.create({
  group: { gap: 4 },
});
