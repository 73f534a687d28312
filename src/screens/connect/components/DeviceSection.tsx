import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { InstructionList } from '@/components/common/InstructionList';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { useFailureText } from '@/hooks/useFailureText';
import type { UsbDevice } from '@/platform/usbSerial';
import type { DeviceSelection } from '@/screens/connect/useDeviceSelection';

import { ConnectHero } from './ConnectHero';

/** Connect while a device is plugged in: found, awaiting permission, connecting or failed. */
export function DeviceSection({ selection }: { selection: DeviceSelection }): ReactElement {
  const { t } = useTranslation('connect');
  const { phase, devices, selectedDevice, failureCode } = selection;
  const { title, message } = useHeadline(selection);
  const willPrompt = phase === 'disconnected' && !failureCode && !selectedDevice?.hasPermission;

  return (
    <>
      <ConnectHero isPluggedIn title={title} message={message} hasFailed={failureCode !== null} />
      {failureCode === 'permission_denied' && (
        <InstructionList
          instructions={[t('permission.tapRetry'), t('permission.tapOk'), t('permission.replug')]}
        />
      )}
      <ListCard>
        {devices.map(device => (
          <DeviceRow key={device.deviceName} device={device} selection={selection} />
        ))}
      </ListCard>
      {willPrompt && <Banner tone="info" message={t('found.permissionHint')} />}
    </>
  );
}

function useHeadline({ phase, devices, failureCode }: DeviceSelection): {
  title: string;
  message: string;
} {
  const { t } = useTranslation('connect');
  const getFailureText = useFailureText();
  if (failureCode) {
    const { title, remedy } = getFailureText(failureCode);
    return { title, message: remedy };
  }
  if (phase === 'requesting_permission') {
    return { title: t('permission.title'), message: t('permission.message') };
  }
  if (phase === 'connecting') {
    return { title: t('connecting.title'), message: t('connecting.message') };
  }
  return devices.length > 1
    ? { title: t('found.severalTitle'), message: t('found.severalMessage') }
    : { title: t('found.title'), message: t('found.message') };
}

interface DeviceRowProps {
  device: UsbDevice;
  selection: DeviceSelection;
}

function DeviceRow({ device, selection }: DeviceRowProps): ReactElement {
  const { t } = useTranslation('connect');
  const isSelected = device === selection.selectedDevice;
  const description = {
    leading: <IconTile icon="usb" tone={isSelected ? 'info' : 'neutral'} />,
    title: device.productName ?? t('found.unnamedDevice'),
    subtitle: t('found.usbId', {
      vendorId: formatUsbId(device.vendorId),
      productId: formatUsbId(device.productId),
    }),
  };

  if (selection.devices.length === 1) {
    return <ListRow {...description} />;
  }
  return (
    <ListRow
      {...description}
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />}
      isDisabled={selection.phase !== 'disconnected'}
      onPress={() => selection.selectDevice(device.deviceName)}
    />
  );
}

function formatUsbId(id: number): string {
  return id.toString(16).toUpperCase().padStart(4, '0');
}
