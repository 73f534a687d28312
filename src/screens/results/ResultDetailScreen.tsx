import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useResult } from '@/hooks/useResults';
import { useResultTexts } from '@/hooks/useResultTexts';
import type { ToolScreenProps } from '@/navigation/routes';

import { CurveSection } from './components/CurveSection';
import { LimitsSection } from './components/LimitsSection';
import { ResultOverview } from './components/ResultOverview';
import { StepsSection } from './components/StepsSection';
import { useShareResult } from './useResultSharing';

export function ResultDetailScreen({ route }: ToolScreenProps<'ResultDetail'>): ReactElement {
  const { toolSerial, ...key } = route.params;
  const { t } = useTranslation(['results', 'common']);
  const { formatDayAndTime } = useResultTexts();
  const query = useResult(toolSerial, key);
  const share = useShareResult(toolSerial);
  const result = query.data ?? undefined;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('detail.title', { cycleNumber: key.cycleNumber })}
          subtitle={
            result &&
            t('detail.subtitle', { time: formatDayAndTime(result.at), slot: result.psetSlot })
          }
          action={
            result && (
              <IconButton
                icon="share-variant-outline"
                label={t('common:share')}
                isBusy={share.isPending}
                onPress={() => share.run(result)}
              />
            )
          }
        />
      }
    >
      <ScreenScrollView>
        {result ? (
          <>
            <ResultOverview result={result} />
            <CurveSection toolSerial={toolSerial} result={result} />
            <LimitsSection result={result} />
            {result.stepCount > 1 && <StepsSection result={result} />}
          </>
        ) : (
          <QueryContent query={query}>
            {() => <EmptyState icon="usb" {...t('detail.missing', { returnObjects: true })} />}
          </QueryContent>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
