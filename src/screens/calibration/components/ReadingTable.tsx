import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Measurement } from '@/components/common/Measurement';
import { NumberBadge } from '@/components/common/NumberBadge';
import { Tag } from '@/components/common/Tag';
import { FieldMessage } from '@/components/form/FieldMessage';
import { NumberField } from '@/components/form/NumberField';
import { LockedToolBanner } from '@/components/tool/LockedToolBanner';
import { NoActivePsetBanner } from '@/components/tool/NoActivePsetBanner';
import {
  MAX_READING_COUNT,
  parseReference,
  type ReadingRow,
  REFERENCE_FRACTION_DIGITS,
} from '@/domain/calibrationDraft';
import { TORQUE_UNIT_SYMBOLS, type TorqueUnit } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describeDecimalError } from '@/i18n/describeDecimalError';
import { useRundownCapture } from '@/screens/calibration/useRundownCapture';
import { GAP, SCREEN_MARGIN } from '@/theme/metrics';

interface ReadingTableProps {
  rows: ReadingRow[];
  referenceUnit: TorqueUnit;
  requiredCount: number;
  /** An empty field is an error only after the user has tried to continue. */
  hasSubmitted: boolean;
  onChange(rows: ReadingRow[]): void;
}

/** Adds a row for each live rundown, with a field for the reference's reading. */
export function ReadingTable({
  rows,
  referenceUnit,
  requiredCount,
  hasSubmitted,
  onChange,
}: ReadingTableProps): ReactElement {
  const { t } = useTranslation('calibration');
  const isLargeText = useIsLargeText();
  const unit = TORQUE_UNIT_SYMBOLS[referenceUnit];
  const firstEmptyRow = rows.find(row => row.referenceText === '');
  useRundownCapture(rows, onChange);

  return (
    <>
      <LockedToolBanner />
      <NoActivePsetBanner />
      <ListCard>
        {!isLargeText && (
          <View style={[styles.cells, styles.header]}>
            <AppText variant="caption" color="secondaryText" style={styles.toolCell}>
              {t('measure.toolColumn', { unit })}
            </AppText>
            <AppText variant="caption" color="secondaryText" style={styles.flexibleCell}>
              {t('record.referenceColumn', { unit })}
            </AppText>
          </View>
        )}
        {rows.map((row, index) => (
          <ReadingTableRow
            key={row.cycleNumber}
            number={index + 1}
            row={row}
            autoFocus={row === firstEmptyRow}
            referenceUnit={referenceUnit}
            hasSubmitted={hasSubmitted}
            onChangeText={referenceText =>
              onChange(rows.map(other => (other === row ? { ...row, referenceText } : other)))
            }
            onRedo={() => onChange(rows.filter(other => other !== row))}
          />
        ))}
        {rows.length < MAX_READING_COUNT && (
          <ListRow
            leading={<NumberBadge number={rows.length + 1} />}
            title={t('measure.waiting')}
            titleColor="secondaryText"
            trailing={rows.length >= requiredCount && <Tag label={t('measure.optional')} />}
          />
        )}
      </ListCard>
    </>
  );
}

interface ReadingTableRowProps extends Pick<ReadingTableProps, 'referenceUnit' | 'hasSubmitted'> {
  number: number;
  row: ReadingRow;
  autoFocus: boolean;
  onChangeText(referenceText: string): void;
  onRedo(): void;
}

function ReadingTableRow({
  number,
  row,
  autoFocus,
  referenceUnit,
  hasSubmitted,
  onChangeText,
  onRedo,
}: ReadingTableRowProps): ReactElement {
  const { t } = useTranslation('calibration');
  const { t: translateCommon } = useTranslation();
  const { formatMeasuredTorque, torqueSymbol } = useFormatters(referenceUnit);
  const isLargeText = useIsLargeText();

  function getErrorMessage(): string | null {
    const reference = parseReference(row.referenceText);
    if ('value' in reference || (reference.errorCode === 'empty' && !hasSubmitted)) {
      return null;
    }
    return reference.errorCode === 'not_positive'
      ? t('measure.notPositive')
      : describeDecimalError(translateCommon, reference.errorCode, REFERENCE_FRACTION_DIGITS);
  }

  const errorMessage = getErrorMessage();
  // With large text the field gets its own line, so no column header shows the unit.
  const unit = isLargeText ? torqueSymbol : undefined;
  const referenceField = (
    <NumberField
      isLabelHidden={!isLargeText}
      autoFocus={autoFocus}
      label={t('measure.referenceLabel', { number })}
      value={row.referenceText}
      suffix={unit}
      hasError={errorMessage !== null}
      onChangeText={onChangeText}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.cells}>
        <NumberBadge number={number} />
        <View style={isLargeText ? styles.flexibleCell : styles.toolCell}>
          <Measurement value={formatMeasuredTorque(row.toolNm)} unit={unit} />
        </View>
        {!isLargeText && <View style={styles.flexibleCell}>{referenceField}</View>}
        <View style={styles.redoCell}>
          <IconButton
            icon="restore"
            color="secondaryText"
            label={t('measure.redo', { number })}
            onPress={onRedo}
          />
        </View>
      </View>
      {isLargeText && referenceField}
      {errorMessage !== null && <FieldMessage message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 9 },
  // Skips the widths of a row's number badge and redo button.
  header: { paddingLeft: 60, paddingRight: 52, paddingVertical: 10 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  toolCell: { width: 80 },
  flexibleCell: { flex: 1 },
  redoCell: { marginHorizontal: -GAP },
});
