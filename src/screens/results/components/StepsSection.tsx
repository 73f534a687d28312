import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { NumberBadge } from '@/components/common/NumberBadge';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ResultStatusTag } from '@/components/result/ResultStatusTag';
import { getStepStatus, type Result } from '@/domain/result';
import { getMainQuantity, MEASURED_QUANTITIES } from '@/domain/results/limits';
import { useResultTexts } from '@/hooks/useResultTexts';

export function StepsSection({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('results');
  return (
    <>
      <SectionHeader title={t('detail.steps')} />
      <ListCard>
        {Array.from({ length: result.stepCount }, (_, index) => (
          <StepRow key={index} result={result} index={index} />
        ))}
      </ListCard>
    </>
  );
}

function StepRow({ result, index }: { result: Result; index: number }): ReactElement {
  const { t } = useTranslation(['results', 'psets']);
  const { describeLimits, formatMeasurement } = useResultTexts();
  const step = result.steps[index];
  const badge = <NumberBadge number={index + 1} />;

  if (!step) {
    return (
      <ListRow
        accessible
        leading={badge}
        title={t('detail.notReached')}
        titleColor="secondaryText"
      />
    );
  }
  return (
    <ListRow
      accessible
      leading={badge}
      title={t(`psets:stepTypes.${step.type}`)}
      titleAccessory={<ResultStatusTag status={getStepStatus(result, index)} />}
    >
      {step.type !== 'delay' && (
        <>
          <AppText>
            {MEASURED_QUANTITIES.map(quantity => formatMeasurement(quantity, step[quantity])).join(
              ' · ',
            )}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {describeLimits(step.limits, getMainQuantity(step.limits))}
          </AppText>
        </>
      )}
    </ListRow>
  );
}
