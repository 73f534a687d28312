import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { STATUS_APPEARANCES } from '@/components/result/statusAppearances';
import type { Result } from '@/domain/result';
import { findFailedLimit } from '@/domain/results/limits';
import { useErrorCode } from '@/hooks/useCatalogues';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import type { ToolNavigation } from '@/navigation/routes';

/** The verdict with its causes, the error code and the measured values. */
export function ResultOverview({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('results');
  const { formatAngle, formatMeasuredTorque, formatNumber, torqueSymbol } = useFormatters();
  const { explainStatus, formatVerdict } = useResultTexts();

  return (
    <>
      <Banner
        {...STATUS_APPEARANCES[result.status]}
        title={formatVerdict(result.status)}
        message={explainStatus(result).join('\n')}
      />
      {result.errorCode !== null && <ErrorCodeLink code={result.errorCode} />}
      <Card>
        <FigureStrip
          figures={[
            {
              label: t('detail.torque', { unit: torqueSymbol }),
              value: formatMeasuredTorque(result.torque),
              color: findFailedLimit(result, 'torque') ? 'nok' : 'text',
            },
            {
              label: t('quantity.angle'),
              value: formatAngle(result.angle),
              color: findFailedLimit(result, 'angle') ? 'nok' : 'text',
            },
            { label: t('detail.speed'), value: formatNumber(result.speedRpm) },
          ]}
        />
      </Card>
    </>
  );
}

function ErrorCodeLink({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<ToolNavigation>();
  const entry = useErrorCode(code).data;
  return (
    <ListCard>
      <ListRow
        hasChevron
        leading={<IconTile icon="alert-circle-outline" tone="warning" />}
        title={t('detail.errorCode', { code })}
        subtitle={entry?.title ?? t('detail.errorCodeHint')}
        onPress={() => navigation.navigate('ErrorCodeDetail', { code })}
      />
    </ListCard>
  );
}
