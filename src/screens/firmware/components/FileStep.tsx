import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Tag } from '@/components/common/Tag';
import type { FirmwareOption } from '@/domain/firmware/firmwareOption';
import type { ToolInfo } from '@/domain/tool';
import { compareVersions } from '@/domain/version';
import { useAction } from '@/hooks/useAction';
import { useFirmwareOptions } from '@/hooks/useFirmware';
import { useServices } from '@/hooks/useServices';

import { ChooseFileButton } from './ChooseFileButton';
import { FirmwareOptionRow } from './FirmwareOptionRow';
import { FirmwareStep } from './FirmwareStep';
import { ListingBanner } from './ListingBanner';
import { VersionCard } from './VersionCard';

export function FileStep({ info }: { info: ToolInfo }): ReactElement {
  const { t } = useTranslation('firmware');
  const optionsQuery = useFirmwareOptions();
  const { model, hardwareRev } = info;

  return (
    <FirmwareStep step="file" action={<ChooseFileButton />}>
      {info.mode === 'bootloader' && (
        <Banner
          tone="warning"
          title={t('choose.recoveryTitle')}
          message={t('choose.recoveryMessage', { model })}
        />
      )}
      <VersionCard
        label={t('choose.installedVersion')}
        version={info.firmwareVersion}
        description={t('choose.hardware', { model, hardwareRev })}
      />
      <QueryContent query={optionsQuery}>
        {options => (
          <OptionList info={info} options={options.filter(option => option.model === model)} />
        )}
      </QueryContent>
    </FirmwareStep>
  );
}

function OptionList({
  info,
  options,
}: {
  info: ToolInfo;
  options: FirmwareOption[];
}): ReactElement {
  const { t } = useTranslation('firmware');
  const { model } = info;
  return (
    <>
      {options.length === 0 ? (
        <EmptyState
          icon="folder-zip-outline"
          title={t('choose.emptyTitle', { model })}
          message={t('choose.emptyMessage')}
        />
      ) : (
        <>
          <SectionHeader title={t('choose.versionsFor', { model })} />
          <ListCard>
            {options.map(option => (
              <SelectableOption key={option.sha256} info={info} option={option} />
            ))}
          </ListCard>
        </>
      )}
      <ListingBanner options={options} />
    </>
  );
}

function SelectableOption({
  info,
  option,
}: {
  info: ToolInfo;
  option: FirmwareOption;
}): ReactElement {
  const { t } = useTranslation('firmware');
  const navigation = useNavigation();
  const { firmwareDownloadService, upgradeService } = useServices();
  const selectOption = useAction(async () => {
    const file =
      option.file ?? (await firmwareDownloadService.downloadPackage(option.listedFirmware));
    // During the download, the user may have left or chosen another file.
    if (navigation.isFocused() && upgradeService.store.getState().phase === 'idle') {
      await upgradeService.selectFile(info, file);
    }
  });
  const versionOrder = compareVersions(option.version, info.firmwareVersion);

  return (
    <FirmwareOptionRow
      option={option}
      tag={
        <>
          {versionOrder > 0 && <Tag tone="info" label={t('option.newer')} />}
          {versionOrder === 0 && <Tag label={t('option.installed')} />}
        </>
      }
      onPress={() => selectOption.run()}
    />
  );
}
