import { type ReactElement, useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { FieldMessage } from '@/components/form/FieldMessage';
import { TextField } from '@/components/form/TextField';
import { useOverlay } from '@/components/overlay/useOverlay';
import { WifiPasswordField } from '@/components/tool/WifiPasswordField';
import { IP_MODES, WIFI_SECURITY_TYPES } from '@/domain/configuration';
import { validateWifiInput } from '@/domain/setupValidation';
import type { ToolState } from '@/domain/tool';
import { createWifiInput, parseWifiSettings, type WifiInput } from '@/domain/wifiInput';
import { useServices } from '@/hooks/useServices';
import { useDraftForm } from '@/screens/setup/useDraftForm';
import { useChoiceProps, useTextFieldProps } from '@/screens/setup/useFieldProps';

import { DraftFormScreen } from './DraftFormScreen';
import { SegmentedField } from './SegmentedField';

const ADDRESS_FIELDS = ['ipAddress', 'subnetMask', 'gateway'] as const;

export function WifiForm({ tool }: { tool: ToolState }): ReactElement {
  const { t } = useTranslation('setup');
  const { setupService } = useServices();
  const { showToast } = useOverlay();
  const toolValues = useMemo(() => createWifiInput(tool.wifi), [tool.wifi]);
  const form = useDraftForm({
    draftKey: { kind: 'wifi', toolSerial: tool.info.serial, itemId: '' },
    toolValues,
    validateValues: validateWifiInput,
    async writeValues(input) {
      await setupService.writeWifi(tool, parseWifiSettings(input), input.password);
      showToast(t('wifi.written'));
    },
  });

  return (
    <DraftFormScreen title={t('wifi.title')} form={form}>
      <NetworkCard control={form.control} isConfigured={tool.wifi !== null} />
      <AddressCard control={form.control} />
    </DraftFormScreen>
  );
}

interface ControlProps {
  control: Control<WifiInput>;
}

function NetworkCard({
  control,
  isConfigured,
}: ControlProps & { isConfigured: boolean }): ReactElement {
  const { t } = useTranslation('setup');
  const ssidProps = useTextFieldProps(control, 'wifiSsid');
  const securityProps = useChoiceProps(control, 'wifiSecurity');
  const passwordProps = useTextFieldProps(control, 'password');
  return (
    <Card>
      <SectionHeader title={t('wifi.network')} trailing={!isConfigured && t('wifi.notSetUp')} />
      <TextField label={t('fields.wifiSsid')} autoCapitalize="none" {...ssidProps} />
      <SegmentedField
        label={t('fields.wifiSecurity')}
        options={WIFI_SECURITY_TYPES.map(value => ({ value, label: t(`wifi.security.${value}`) }))}
        {...securityProps}
      />
      {securityProps.value === 'open' ? (
        <FieldMessage tone="warning" message={t('wifi.openWarning')} />
      ) : (
        <>
          <WifiPasswordField {...passwordProps} />
          <AppText variant="detail" color="secondaryText">
            {t('wifi.passwordHint')}
          </AppText>
        </>
      )}
    </Card>
  );
}

function AddressCard({ control }: ControlProps): ReactElement {
  const { t } = useTranslation('setup');
  const ipModeProps = useChoiceProps(control, 'ipMode');
  return (
    <Card>
      <SectionHeader title={t('wifi.address')} />
      <SegmentedField
        label={t('fields.ipMode')}
        options={IP_MODES.map(value => ({ value, label: t(`wifi.ipModes.${value}`) }))}
        {...ipModeProps}
      />
      {ipModeProps.value === 'static' ? (
        ADDRESS_FIELDS.map(name => <AddressField key={name} control={control} name={name} />)
      ) : (
        <AppText variant="detail" color="secondaryText">
          {t('wifi.dhcpHint')}
        </AppText>
      )}
    </Card>
  );
}

function AddressField({
  control,
  name,
}: ControlProps & { name: (typeof ADDRESS_FIELDS)[number] }): ReactElement {
  const { t } = useTranslation('setup');
  const fieldProps = useTextFieldProps(control, name);
  return (
    <TextField
      label={t(`fields.${name}`)}
      inputMode="decimal"
      returnKeyType={name === 'gateway' ? 'done' : 'next'}
      {...fieldProps}
    />
  );
}
