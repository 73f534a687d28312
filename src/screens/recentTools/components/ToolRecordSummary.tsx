import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { ToolRecord } from '@/domain/tool';
import { useFormatters } from '@/hooks/useFormatters';

/** The tool as it was at its last connection. */
export function ToolRecordSummary({ toolRecord }: { toolRecord: ToolRecord }): ReactElement {
  const { t } = useTranslation(['clone', 'home']);
  const { formatDate, formatDateTime, formatNumber } = useFormatters();
  const { cycleCount, cyclesSinceService, firmwareVersion, lastSeenAt, lastCalibratedAt } =
    toolRecord;

  return (
    <>
      <Card>
        <FigureStrip
          figures={[
            { label: t('recent.totalCycles'), value: formatNumber(cycleCount) },
            { label: t('recent.sinceService'), value: formatNumber(cyclesSinceService) },
            { label: t('home:firmware'), value: firmwareVersion },
          ]}
        />
      </Card>
      <ListCard>
        <ListRow accessible title={t('recent.lastSeen')} trailing={formatDateTime(lastSeenAt)} />
        <ListRow
          accessible
          title={t('home:lastCalibrated')}
          trailing={
            lastCalibratedAt === null ? t('home:neverCalibrated') : formatDate(lastCalibratedAt)
          }
        />
      </ListCard>
    </>
  );
}
