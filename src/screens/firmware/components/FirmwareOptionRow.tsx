import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { type FirmwareOption, getPackageName } from '@/domain/firmware/firmwareOption';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useDownloadProgress } from '@/stores/useFirmwareStore';

interface FirmwareOptionRowProps {
  option: FirmwareOption;
  tag?: ReactNode;
  /** During a download, progress and Cancel replace `trailing` and `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function FirmwareOptionRow({
  option,
  tag,
  trailing,
  onPress,
}: FirmwareOptionRowProps): ReactElement {
  const { t } = useTranslation('firmware');
  const { formatByteCount, formatPercent } = useFormatters();
  const { firmwareDownloadService } = useServices();
  const { version, sha256, file, listedFirmware } = option;
  const progress = useDownloadProgress(sha256);
  const title = t('option.version', { version });

  if (progress !== undefined) {
    return (
      <ListRow
        leading={<IconTile icon="cloud-download-outline" tone="info" />}
        title={title}
        subtitle={t('option.downloading', { percent: formatPercent(progress) })}
        trailing={
          <IconButton
            icon="close"
            label={t('option.cancelDownload', { name: getPackageName(option) })}
            onPress={() => firmwareDownloadService.cancelDownload(sha256)}
          />
        }
      >
        <View style={styles.progress}>
          <ProgressBar label={getPackageName(option)} progress={progress} />
        </View>
      </ListRow>
    );
  }
  const storedKey = listedFirmware ? 'option.stored' : 'option.storedUnlisted';
  return (
    <ListRow
      leading={
        file ? (
          <IconTile icon="cellphone-check" tone="ok" />
        ) : (
          <IconTile icon="cloud-outline" tone="info" />
        )
      }
      title={title}
      titleAccessory={tag}
      subtitle={
        file ? t(storedKey, { size: formatByteCount(file.imageLength) }) : t('option.notDownloaded')
      }
      trailing={trailing}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: 6, paddingBottom: 2 },
});
