import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { SelectField } from '@/components/form/SelectField';
import { DIRECTIONS, type Pset } from '@/domain/pset';
import type { FieldState } from '@/domain/psetForm/fieldState';
import { changeSettings } from '@/domain/psetForm/form';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';
import { useAdvancedVisibility } from '@/screens/psetEditor/useAdvancedVisibility';

import { ParameterSection } from './ParameterSection';

interface AdvancedCardProps {
  fields: FieldState[];
  direction: Pset['direction'];
}

export const AdvancedCard = memo(function AdvancedCard({
  fields,
  direction,
}: AdvancedCardProps): ReactElement | null {
  const { t } = useTranslation('psets');
  const { updateForm } = useEditorContext();
  const { isVisible, keepVisible } = useAdvancedVisibility(fields);
  if (!isVisible) {
    return null;
  }
  return (
    <Card>
      <ParameterSection name="advanced" fields={fields} onEdit={keepVisible} />
      <SelectField
        label={t('fields.direction')}
        options={DIRECTIONS.map(value => ({ value, label: t(`directions.${value}`) }))}
        value={direction}
        onChange={value => updateForm(form => changeSettings(form, { direction: value }))}
      />
    </Card>
  );
}, isEqual);
