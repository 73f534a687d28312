import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Spinner } from '@/components/common/Spinner';
import { SwitchRow } from '@/components/common/SwitchRow';
import { getErrorCode } from '@/domain/appError';
import type { CurveSample, Result } from '@/domain/result';
import { CURVE_AXES, type CurveAxis } from '@/domain/results/curve';
import { useReferenceCurves } from '@/hooks/useCurves';
import { useFailureText } from '@/hooks/useFailureText';
import { useFormatters } from '@/hooks/useFormatters';
import { useCurveExport } from '@/screens/results/useResultSharing';
import { REFERENCE_CURVE_COUNT } from '@/services/results/CurveService';

import { CurveChart } from './CurveChart';

interface CurveCardProps {
  toolSerial: string;
  result: Result;
  samples: CurveSample[];
}

export function CurveCard({ toolSerial, result, samples }: CurveCardProps): ReactElement {
  const { t } = useTranslation('results');
  const { torqueSymbol } = useFormatters();
  const getFailureText = useFailureText();
  const [axis, setAxis] = useState<CurveAxis>('angle');
  const [isComparing, setIsComparing] = useState(false);
  const references = useReferenceCurves(toolSerial, result, isComparing);
  const curveExport = useCurveExport(toolSerial, result);

  function describeComparison(): string {
    if (references.error) {
      return getFailureText(getErrorCode(references.error)).title;
    }
    if (!references.data) {
      return t('curve.comparing');
    }
    const count = references.data.length;
    return count > 0 ? t('curve.compared', { count }) : t('curve.noReferences');
  }

  return (
    <ListCard>
      <Card>
        <SegmentedControl
          label={t('curve.axis')}
          options={CURVE_AXES.map(value => ({ value, label: t(`curve.${value}`) }))}
          value={axis}
          onChange={setAxis}
        />
        <SectionHeader title={t('curve.title')} trailing={torqueSymbol} />
        <CurveChart
          result={result}
          samples={samples}
          referenceCurves={isComparing ? references.data : undefined}
          axis={axis}
        />
      </Card>
      <SwitchRow
        leading={<IconTile icon="layers-outline" tone="info" />}
        title={t('curve.compare')}
        subtitle={
          isComparing
            ? describeComparison()
            : t('curve.compareHint', { total: REFERENCE_CURVE_COUNT })
        }
        value={isComparing}
        onChange={setIsComparing}
      />
      <ListRow
        leading={<IconTile icon="tray-arrow-up" tone="info" />}
        title={t('curve.export')}
        trailing={curveExport.isPending && <Spinner />}
        onPress={() => curveExport.run(samples)}
      />
    </ListCard>
  );
}
