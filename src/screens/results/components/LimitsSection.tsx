import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ResultStatusTag } from '@/components/result/ResultStatusTag';
import type { Result } from '@/domain/result';
import { getQuantityStatus, MEASURED_QUANTITIES } from '@/domain/results/limits';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';

/** The limits by which the tool judged the last step that ran. */
export function LimitsSection({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('results');
  const { formatTorqueWithUnit } = useFormatters();
  const { describeLimits } = useResultTexts();
  const { thresholdTorque } = result.limits;

  return (
    <>
      <SectionHeader title={t('detail.limits')} trailing={result.psetName} />
      <ListCard>
        {MEASURED_QUANTITIES.map(quantity => {
          const status = getQuantityStatus(result, quantity);
          return (
            <ListRow
              key={quantity}
              accessible
              title={t(`quantity.${quantity}`)}
              subtitle={describeLimits(result.limits, quantity)}
              trailing={status && <ResultStatusTag status={status} />}
            />
          );
        })}
        {thresholdTorque !== null && (
          <ListRow
            accessible
            title={t('detail.threshold')}
            subtitle={t('detail.thresholdHint', { torque: formatTorqueWithUnit(thresholdTorque) })}
          />
        )}
      </ListCard>
    </>
  );
}
