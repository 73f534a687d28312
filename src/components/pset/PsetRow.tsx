import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Measurement } from '@/components/common/Measurement';
import { Spinner } from '@/components/common/Spinner';
import type { Pset } from '@/domain/pset';
import { getFinalTarget } from '@/domain/psetParameters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';

export interface PsetRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'trailing'> {
  pset: Pset;
  isBusy?: boolean;
}

/** A Pset's name and final target. The target moves below the name where both would not fit. */
export function PsetRow({
  pset,
  isBusy = false,
  children,
  ...rowProps
}: PsetRowProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const isStacked = isNarrowLayout || isLargeText;
  const target = (
    <View style={isStacked ? styles.stackedTarget : styles.trailingTarget}>
      {isBusy ? <Spinner /> : <FinalTarget pset={pset} />}
    </View>
  );
  return (
    <ListRow title={pset.name} trailing={!isStacked && target} aria-busy={isBusy} {...rowProps}>
      {children}
      {isStacked && target}
    </ListRow>
  );
}

/** The target, followed by its limits or the number of steps. */
function FinalTarget({ pset }: { pset: Pset }): ReactElement | null {
  const { t } = useTranslation('psets');
  const { formatValue, getUnit } = usePsetFormatters();
  const finalTarget = getFinalTarget(pset);
  if (!finalTarget) {
    return null;
  }

  const { parameter, min, target, max } = finalTarget;
  return (
    <>
      <Measurement value={formatValue(parameter, target)} unit={getUnit(parameter) || undefined} />
      <AppText variant="detail" color="secondaryText">
        {pset.strategy === 'multi_step'
          ? t('stepCount', { count: pset.steps.length })
          : t('range', { min: formatValue(parameter, min), max: formatValue(parameter, max) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  trailingTarget: { alignItems: 'flex-end' },
  stackedTarget: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    marginTop: 4,
  },
});
