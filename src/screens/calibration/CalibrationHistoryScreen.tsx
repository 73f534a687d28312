import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NOTICE_ICONS } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { HelpButton } from '@/components/common/HelpButton';
import { ListCardItem } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { Tag } from '@/components/common/Tag';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { type CalibrationRun, getCalibrationOutcome } from '@/domain/calibrationRun';
import { useCalibrationRecords } from '@/hooks/useCalibration';
import { useFailureText } from '@/hooks/useFailureText';
import { useToolRecord } from '@/hooks/useTools';
import type { ToolScreenProps } from '@/navigation/routes';

import { OUTCOME_TONES } from './outcomeTones';
import { useCalibrationFormatters } from './useCalibrationFormatters';

export function CalibrationHistoryScreen({
  route,
  navigation,
}: ToolScreenProps<'CalibrationHistory'>): ReactElement {
  const { t } = useTranslation('calibration');
  const { toolSerial } = route.params;
  const toolRecord = useToolRecord(toolSerial);
  const recordsQuery = useCalibrationRecords(toolSerial);
  const runs = recordsQuery.data?.runs ?? [];

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('history.title')}
          subtitle={toolRecord?.name}
          action={<HelpButton topic="calibration" />}
        />
      }
    >
      <ScreenList
        data={runs}
        renderItem={({ item: run, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === runs.length - 1}>
            <RunRow
              run={run}
              onPress={() =>
                navigation.navigate('CalibrationRecord', { toolSerial, runId: run.id })
              }
            />
          </ListCardItem>
        )}
        ListEmptyComponent={
          <QueryContent query={recordsQuery}>
            {() => (
              <EmptyState
                icon="scale-balance"
                tone="warning"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}

function RunRow({ run, onPress }: { run: CalibrationRun; onPress(): void }): ReactElement {
  const { t } = useTranslation('calibration');
  const { formatDateTime, formatFactor } = useCalibrationFormatters();
  const getFailureText = useFailureText();
  const outcome = getCalibrationOutcome(run);
  const tone = OUTCOME_TONES[outcome];
  const factors = { previous: formatFactor(run.previousFactor), next: formatFactor(run.newFactor) };

  return (
    <ListRow
      hasChevron
      title={formatDateTime(run.at)}
      subtitle={
        run.failureCode ? getFailureText(run.failureCode).title : t('history.factorChange', factors)
      }
      titleAccessory={
        <Tag tone={tone} icon={NOTICE_ICONS[tone]} label={t(`outcomes.${outcome}.tag`)} />
      }
      onPress={onPress}
    />
  );
}
