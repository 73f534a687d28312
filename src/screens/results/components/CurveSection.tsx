import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { Result } from '@/domain/result';
import { useCurve } from '@/hooks/useCurves';

import { CurveCard } from './CurveCard';

interface CurveSectionProps {
  toolSerial: string;
  result: Result;
}

/** The result's tightening curve, or why it cannot be shown. */
export function CurveSection({ toolSerial, result }: CurveSectionProps): ReactElement {
  const { t } = useTranslation('results');
  const query = useCurve(toolSerial, result);

  if (query.data?.availability === 'available') {
    return <CurveCard toolSerial={toolSerial} result={result} samples={query.data.samples} />;
  }
  return (
    <Card>
      <SectionHeader title={t('curve.title')} />
      <QueryContent query={query}>
        {({ availability }) =>
          availability !== 'available' && (
            <EmptyState
              icon={availability === 'not_connected' ? 'usb' : 'chart-bell-curve-cumulative'}
              {...t(`curve.${availability}`, { returnObjects: true })}
            />
          )
        }
      </QueryContent>
    </Card>
  );
}
