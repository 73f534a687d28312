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
  return (
    <QueryContent query={query}>
      {curve =>
        curve.availability === 'available' ? (
          <CurveCard toolSerial={toolSerial} result={result} samples={curve.samples} />
        ) : (
          <Card>
            <SectionHeader title={t('curve.title')} />
            <EmptyState
              icon={curve.availability === 'not_connected' ? 'usb' : 'chart-bell-curve-cumulative'}
              title={t(`curve.${curve.availability}.title`)}
              message={t(`curve.${curve.availability}.message`)}
            />
          </Card>
        )
      }
    </QueryContent>
  );
}
