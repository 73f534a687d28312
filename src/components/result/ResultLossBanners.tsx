import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { countCycles } from '@/domain/results/cycleRange';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultLosses } from '@/hooks/useResults';
import { useServices } from '@/hooks/useServices';

/** Says how many results the tool has overwritten, until the user dismisses it. */
export function NewLossBanner({ toolSerial }: { toolSerial: string }): ReactElement | null {
  const { t } = useTranslation('results');
  const { resultService } = useServices();
  const dismiss = useAction(() => resultService.dismissLosses(toolSerial));
  const count = countCycles(useResultLosses(toolSerial).filter(loss => !loss.isDismissed));

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('loss.title', { count })}
      message={t('loss.message')}
      action={{ label: t('loss.dismiss'), onPress: dismiss.run }}
    />
  );
}

/** Lists every range of results that the tool has overwritten. */
export function LossRecordBanner({ toolSerial }: { toolSerial: string }): ReactElement | null {
  const { t } = useTranslation('results');
  const { formatDate } = useFormatters();
  const losses = useResultLosses(toolSerial);

  if (losses.length === 0) {
    return null;
  }
  const lines = losses.map(loss =>
    t('loss.range', {
      count: countCycles([loss]),
      first: loss.firstCycleNumber,
      last: loss.lastCycleNumber,
      date: formatDate(loss.detectedAt),
    }),
  );
  const title = t('loss.title', { count: countCycles(losses) });
  return <Banner tone="warning" title={title} message={lines.join('\n')} />;
}
