import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FieldRow } from '@/components/form/FieldRow';
import type { FieldState } from '@/domain/psetForm/fieldState';
import { isTarget } from '@/domain/psetParameters';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { describeDecimalError } from '@/i18n/describeDecimalError';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';

import { ParameterField } from './ParameterField';

interface ParameterRowProps {
  fields: FieldState[];
  onEdit?(): void;
}

/** Number fields side by side, above their errors and warnings. */
export function ParameterRow({ fields, onEdit }: ParameterRowProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets']);
  const { t: translateCommon } = useTranslation();
  const { units, isSubmitted } = useEditorContext();
  const { describeIssue } = useDescribePsetIssue(units);
  const isNarrowLayout = useIsNarrowLayout();
  const { fontScale } = useWindowDimensions();

  // A new Pset's empty target gets a hint, and an error only on Write.
  const awaitsTarget =
    !isSubmitted && fields.some(state => isTarget(state.field) && !state.hasEntry);
  const hasSeveralErrors = fields.filter(describeError).length > 1;
  const lines = splitIntoLines(fields, isNarrowLayout || fontScale > 1 ? 2 : 3);

  function describeError({ error, field }: FieldState): string | undefined {
    if (!error || (awaitsTarget && isTarget(field))) {
      return undefined;
    }
    return 'maxFractionDigits' in error
      ? describeDecimalError(translateCommon, error.code, error.maxFractionDigits)
      : describeIssue(error);
  }

  function renderMessage(state: FieldState): ReactElement | undefined {
    const { field, warning } = state;
    const issue = describeError(state);
    if (issue === undefined) {
      return (
        warning && <FieldMessage key={field} tone="warning" message={describeIssue(warning)} />
      );
    }
    const namedIssue = t('psets:issueWithField', { field: t(`psets:fields.${field}`), issue });
    return <FieldMessage key={field} message={hasSeveralErrors ? namedIssue : issue} />;
  }

  return (
    <View style={styles.row}>
      {lines.map((line, index) => (
        <FieldRow key={index}>
          {line.map(state => (
            <ParameterField
              key={state.field}
              state={state}
              errorMessage={describeError(state)}
              onEdit={onEdit}
            />
          ))}
        </FieldRow>
      ))}
      {fields.map(renderMessage)}
      {awaitsTarget && (
        <AppText variant="detail" color="secondaryText">
          {t('targetHint')}
        </AppText>
      )}
    </View>
  );
}

/** Keeps Min beside Max, by moving their target to the line above. */
function splitIntoLines(fields: FieldState[], maxFieldsPerLine: number): FieldState[][] {
  if (fields.length <= maxFieldsPerLine) {
    return [fields];
  }
  const lastLine = fields.filter(({ field }) => !isTarget(field)).slice(-2);
  return [fields.filter(field => !lastLine.includes(field)), lastLine];
}

const styles = StyleSheet.create({
  row: { gap: 8 },
});
