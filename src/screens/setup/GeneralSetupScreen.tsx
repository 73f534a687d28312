import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { GeneralSetup } from '@/domain/configuration';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { normalizeSetup } from '@/domain/setupDraft';
import { SETUP_LIMITS, validateSetup } from '@/domain/setupValidation';
import { countCharacters } from '@/domain/text';
import { TORQUE_UNIT_SYMBOLS, TORQUE_UNITS } from '@/domain/units';
import { useServices } from '@/hooks/useServices';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { ClockCard } from './components/ClockCard';
import { DraftFormScreen } from './components/DraftFormScreen';
import { SegmentedField } from './components/SegmentedField';
import { useDraftForm } from './useDraftForm';
import { useChoiceProps, useTextFieldProps } from './useFieldProps';

export function GeneralSetupScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const { setupService } = useServices();
  const { showToast } = useOverlay();
  const tool = useConnectedTool();
  const form = useDraftForm({
    draftKey: { kind: 'setup', toolSerial: tool.info.serial, itemId: '' },
    toolValues: tool.setup,
    validateValues: validateSetup,
    async writeValues(setup) {
      await setupService.writeSetup(tool, normalizeSetup(setup));
      showToast(t('general.written'));
    },
  });

  return (
    <DraftFormScreen title={t('general.title')} form={form}>
      <DisplayCard control={form.control} model={tool.info.model} />
      <SignalsCard control={form.control} />
      <ClockCard tool={tool} />
    </DraftFormScreen>
  );
}

interface CardProps {
  control: Control<GeneralSetup>;
}

function DisplayCard({ control, model }: CardProps & { model: string }): ReactElement {
  const { t } = useTranslation('setup');
  const nameProps = useTextFieldProps(control, 'toolName');
  const unitsProps = useChoiceProps(control, 'units');
  const languageProps = useChoiceProps(control, 'language');
  return (
    <Card>
      <SectionHeader title={t('general.display')} />
      <TextField
        label={t('fields.toolName')}
        placeholder={model}
        suffix={`${countCharacters(nameProps.value.trim())}/${SETUP_LIMITS.maxToolNameLength}`}
        returnKeyType="done"
        {...nameProps}
      />
      <SegmentedField
        label={t('fields.units')}
        options={TORQUE_UNITS.map(value => ({ value, label: TORQUE_UNIT_SYMBOLS[value] }))}
        {...unitsProps}
      />
      <SelectField
        label={t('fields.language')}
        options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        {...languageProps}
      />
    </Card>
  );
}

function SignalsCard({ control }: CardProps): ReactElement {
  const { t } = useTranslation('setup');
  const ledProps = useChoiceProps(control, 'led');
  const buzzerProps = useChoiceProps(control, 'buzzer');
  const lockProps = useChoiceProps(control, 'lockOnNok');
  return (
    <ListCard>
      <SwitchRow
        leading={<IconTile icon="led-on" tone="ok" />}
        title={t('fields.led')}
        subtitle={t('general.ledHint')}
        {...ledProps}
      />
      <SwitchRow
        leading={<IconTile icon="volume-high" tone="info" />}
        title={t('fields.buzzer')}
        subtitle={t('general.buzzerHint')}
        {...buzzerProps}
      />
      <SwitchRow
        leading={<IconTile icon="lock-outline" tone="warning" />}
        title={t('fields.lockOnNok')}
        subtitle={t('general.lockOnNokHint')}
        {...lockProps}
      />
    </ListCard>
  );
}
