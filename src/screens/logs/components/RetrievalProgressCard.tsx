import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Measurement } from '@/components/common/Measurement';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useRetrievalProgress } from '@/stores/useLogRetrievalStore';

export function RetrievalProgressCard(): ReactNode {
  const { t } = useTranslation(['logs', 'common']);
  const { formatByteCount, formatPercent } = useFormatters();
  const { logRetrievalService } = useServices();
  const progress = useRetrievalProgress();
  if (!progress) {
    return null;
  }
  const { receivedByteCount, totalByteCount } = progress;
  const receivedRatio = totalByteCount === null ? 0 : receivedByteCount / totalByteCount;
  return (
    <Card>
      <SectionHeader
        title={t('progress.title')}
        trailing={<Measurement variant="figure" value={formatPercent(receivedRatio)} />}
      />
      <ProgressBar label={t('progress.title')} progress={receivedRatio} />
      <View>
        <AppText variant="bodyStrong">
          {totalByteCount === null
            ? t('progress.preparing')
            : t('progress.byteCounts', {
                received: formatByteCount(receivedByteCount),
                total: formatByteCount(totalByteCount),
              })}
        </AppText>
        <AppText color="secondaryText">{t('progress.keepPluggedIn')}</AppText>
      </View>
      <Button
        variant="secondary"
        label={t('common:cancel')}
        onPress={() => logRetrievalService.cancelRetrieval()}
      />
    </Card>
  );
}
