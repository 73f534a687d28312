import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Parameter, ParameterValues, StepValues } from '@/domain/psetParameters';
import { createProfile } from '@/domain/psetProfile';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';
import { STEP_SUMMARIES } from '@/screens/psetEditor/stepAppearance';

import { ProfileDrawing } from './ProfileDrawing';

/** With more steps, only their numbers fit below the drawing. */
const MAX_NAMED_STEP_COUNT = 4;

export function StepProfile({ steps }: { steps: StepValues[] }): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets']);
  const { formatValueWithUnit } = usePsetFormatters(useEditorContext().units);

  const labels = steps.map(({ type }, index) =>
    steps.length > MAX_NAMED_STEP_COUNT
      ? `${index + 1}`
      : `${index + 1} ${t(`psets:stepTypes.${type}`)}`,
  );
  const targets = steps.map(({ type, values }) => {
    const { main } = STEP_SUMMARIES[type];
    return formatValueWithUnit(main, values[main]);
  });
  return (
    <ProfileDrawing
      segments={createProfile(steps)}
      labels={labels}
      isLabelTruncated
      summary={t('profile.stepSummary', { targets: targets.join('; ') })}
    />
  );
}

export function PrevailingProfile({ values }: { values: ParameterValues }): ReactElement {
  const { t } = useTranslation('psetEditor');
  const { formatValueWithUnit } = usePsetFormatters(useEditorContext().units);
  const formatParameter = (name: Parameter): string => formatValueWithUnit(name, values[name]);
  const texts = {
    start: formatParameter('windowStartAngle'),
    end: formatParameter('windowEndAngle'),
    min: formatParameter('prevailingMin'),
    max: formatParameter('prevailingMax'),
    target: formatParameter('torqueTarget'),
  };
  return (
    <ProfileDrawing
      segments={createProfile([
        { type: 'prevailing', values },
        { type: 'torque', values },
      ])}
      labels={[t('profile.window', texts), t('profile.target', texts)]}
      summary={t('profile.prevailingSummary', texts)}
    />
  );
}
