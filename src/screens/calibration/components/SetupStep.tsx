import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { StepHeading } from '@/components/layout/StepHeading';
import { useOverlay } from '@/components/overlay/useOverlay';
import { AppError } from '@/domain/appError';
import {
  DETAIL_FIELDS,
  type DetailField,
  findConnectionConflict,
  findDetailError,
  MAX_DETAIL_LENGTH,
} from '@/domain/calibrationDraft';
import { TORQUE_UNIT_SYMBOLS, TORQUE_UNITS } from '@/domain/units';
import type { ToolNavigation } from '@/navigation/routes';
import type { CalibrationFlow } from '@/screens/calibration/useCalibrationFlow';

import { CalibrationStep } from './CalibrationStep';
import { FailureBanner } from './FailureBanner';

export function SetupStep({ flow }: { flow: CalibrationFlow }): ReactElement {
  const { t } = useTranslation(['calibration', 'common']);
  const navigation = useNavigation<ToolNavigation>();
  const { showError } = useOverlay();
  const [submitCount, setSubmitCount] = useState(0);
  const { tool, draft, updateDraft } = flow;
  const conflictCode = findConnectionConflict(draft.viaController, tool.info);

  function startMeasuring(): void {
    setSubmitCount(submitCount + 1);
    if (conflictCode) {
      showError(new AppError(conflictCode, `viaController is ${draft.viaController}`));
    } else if (DETAIL_FIELDS.every(field => findDetailError(draft, field) === null)) {
      updateDraft({ step: 'measure' });
    }
  }

  function renderDetailField(field: DetailField): ReactElement {
    const errorCode = submitCount > 0 ? findDetailError(draft, field) : null;
    const errorMessages = {
      empty: t('setup.required'),
      too_long: t('common:text.tooLong', { maxLength: MAX_DETAIL_LENGTH }),
    };
    return (
      <TextField
        label={t(`setup.${field}`)}
        autoCapitalize={field === 'technicianName' ? 'words' : 'characters'}
        value={draft[field]}
        errorMessage={errorCode ? errorMessages[errorCode] : undefined}
        onChangeText={text => updateDraft({ [field]: text })}
      />
    );
  }

  return (
    <CalibrationStep
      step="setup"
      submitCount={submitCount}
      action={<Button icon="arrow-right" label={t('setup.start')} onPress={startMeasuring} />}
    >
      <StepHeading title={t('setup.title')} message={t('setup.message')} />
      <SegmentedControl
        label={t('setup.connection')}
        options={[
          { value: false, label: t('setup.direct') },
          { value: true, label: t('setup.viaController') },
        ]}
        value={draft.viaController}
        onChange={viaController => updateDraft({ viaController })}
      />
      {conflictCode && <FailureBanner errorCode={conflictCode} />}
      <Card>
        <SectionHeader title={t('setup.reference')} />
        {renderDetailField('referenceSerial')}
        {renderDetailField('referenceCertificate')}
        <SelectField
          label={t('setup.referenceUnit')}
          options={TORQUE_UNITS.map(unit => ({ value: unit, label: TORQUE_UNIT_SYMBOLS[unit] }))}
          value={draft.referenceUnit}
          onChange={referenceUnit => updateDraft({ referenceUnit, runId: null })}
        />
      </Card>
      <Card>{renderDetailField('technicianName')}</Card>
      <ListCard>
        <ListRow
          hasChevron
          leading={<IconTile icon="history" tone="warning" />}
          title={t('history.title')}
          onPress={() =>
            navigation.navigate('CalibrationHistory', { toolSerial: tool.info.serial })
          }
        />
      </ListCard>
    </CalibrationStep>
  );
}
