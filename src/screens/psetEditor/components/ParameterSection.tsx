import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common/SectionHeader';
import type { SectionState } from '@/domain/psetForm/fieldState';
import { useFormatters } from '@/hooks/useFormatters';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';

import { ParameterRow } from './ParameterRow';

interface ParameterSectionProps extends SectionState {
  onEdit?(): void;
}

/** A titled row of number fields. It renders again only if one of its own fields changed. */
export const ParameterSection = memo(function ParameterSection({
  name,
  fields,
  onEdit,
}: ParameterSectionProps): ReactElement {
  const { t } = useTranslation('psetEditor');
  const { units, ranges } = useEditorContext();
  const { formatTorqueWithUnit } = useFormatters(units);
  const isInStep = fields.some(field => field.stepIndex !== undefined);

  function getNote(): string | undefined {
    switch (name) {
      case 'torque':
        return t('notes.toolMaximum', { torque: formatTorqueWithUnit(ranges.torqueMaxNm) });
      case 'angle':
        return t(isInStep ? 'notes.fromStepStart' : 'notes.fromThreshold');
      case 'window':
        return t(isInStep ? 'notes.fromStepStart' : 'notes.fromRotationStart');
      case 'prevailing':
        return t('notes.peakInWindow');
      default:
        return undefined;
    }
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t(`sections.${name}`)} trailing={getNote()} />
      <ParameterRow fields={fields} onEdit={onEdit} />
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  section: { gap: 6 },
});
