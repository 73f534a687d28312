import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useFailureText } from '@/hooks/useFailureText';
import { useLiveResultsStore } from '@/stores/useLiveResultsStore';

/** Renders only while the connected tool holds results that are not stored yet. */
export function RecordingNotice(): ReactElement | null {
  const { t } = useTranslation('results');
  const getFailureText = useFailureText();
  const failureCode = useLiveResultsStore(state => state.recordingFailureCode);
  const progress = useLiveResultsStore(state => state.fetchProgress);

  if (failureCode) {
    const message = t('recording.failedMessage', { cause: getFailureText(failureCode).title });
    return <Banner tone="warning" title={t('recording.failed')} message={message} />;
  }
  if (!progress) {
    return null;
  }
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="caption" color="secondaryText">
          {t('recording.fetching')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('recording.progress', progress)}
        </AppText>
      </View>
      <ProgressBar
        label={t('recording.fetching')}
        progress={progress.fetchedCount / progress.totalCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
