import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import type { OutcomeCounts } from '@/domain/analysis/totals';
import type { ToolRecord } from '@/domain/tool';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_FIGURE, useStatisticsTexts } from '@/screens/statistics/useStatisticsTexts';

/** Each is undefined while it loads. */
interface CountersCardProps {
  toolRecord: ToolRecord | undefined;
  periodCounts: OutcomeCounts | undefined;
}

export function CountersCard({ toolRecord, periodCounts }: CountersCardProps): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatNumber } = useFormatters();
  const { formatOkShare } = useStatisticsTexts();

  return (
    <Card>
      <FigureStrip
        figures={[
          {
            label: t('counters.total'),
            value: toolRecord ? formatNumber(toolRecord.cycleCount) : MISSING_FIGURE,
          },
          {
            label: t('counters.sinceService'),
            value: toolRecord ? formatNumber(toolRecord.cyclesSinceService) : MISSING_FIGURE,
          },
          {
            label: t('counters.okShare'),
            value: periodCounts ? formatOkShare(periodCounts) : MISSING_FIGURE,
            color: periodCounts?.cycleCount ? 'ok' : 'text',
          },
        ]}
      />
    </Card>
  );
}
