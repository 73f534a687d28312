import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { PSET_MODES, STRATEGIES, type Strategy } from '@/domain/pset';
import { changeSettings } from '@/domain/psetForm/form';
import { MAX_PSET_NAME_LENGTH, type PsetIssue } from '@/domain/psetValidation';
import { countCharacters } from '@/domain/text';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';

export const ModeSelector = memo(function ModeSelector(): ReactElement {
  const { t } = useTranslation('psets');
  const { mode, updateForm } = useEditorContext();
  return (
    <SegmentedControl
      label={t('fields.mode')}
      options={PSET_MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
      value={mode}
      onChange={value => updateForm(form => changeSettings(form, { mode: value }))}
    />
  );
});

interface NameFieldProps {
  name: string;
  error?: PsetIssue;
}

export const NameField = memo(function NameField({ name, error }: NameFieldProps): ReactElement {
  const { t } = useTranslation('psets');
  const { updateForm } = useEditorContext();
  const { describeIssue } = useDescribePsetIssue();
  return (
    <TextField
      label={t('fields.name')}
      value={name}
      suffix={`${countCharacters(name.trim())}/${MAX_PSET_NAME_LENGTH}`}
      errorMessage={error && describeIssue(error)}
      selectTextOnFocus
      onChangeText={text => updateForm(form => changeSettings(form, { name: text }))}
    />
  );
});

export const StrategyField = memo(function StrategyField({
  strategy,
}: {
  strategy: Strategy;
}): ReactElement {
  const { t } = useTranslation(['psets', 'psetEditor']);
  const { updateForm } = useEditorContext();
  return (
    <SelectField
      label={t('fields.strategy')}
      options={STRATEGIES.map(value => ({
        value,
        label: t(`strategies.${value}`),
        description: t(`psetEditor:strategyDescriptions.${value}`),
      }))}
      value={strategy}
      onChange={value => updateForm(form => changeSettings(form, { strategy: value }))}
    />
  );
});
