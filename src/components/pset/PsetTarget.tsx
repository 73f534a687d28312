import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Measurement } from '@/components/common/Measurement';
import type { Pset } from '@/domain/pset';
import { getFinalTarget } from '@/domain/psetParameters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';

/** A list row's trailing part: the final target, above its limits or the number of steps. */
export function PsetTarget({ pset }: { pset: Pset }): ReactElement | null {
  const { t } = useTranslation('psets');
  const { formatValue, getUnit } = usePsetFormatters();
  const isLargeText = useIsLargeText();
  const finalTarget = getFinalTarget(pset);
  if (!finalTarget) {
    return null;
  }

  const { parameter, min, target, max } = finalTarget;
  return (
    <View style={!isLargeText && styles.rightAligned}>
      <Measurement value={formatValue(parameter, target)} unit={getUnit(parameter) || undefined} />
      <AppText variant="detail" color="secondaryText">
        {pset.strategy === 'multi_step'
          ? t('stepCount', { count: pset.steps.length })
          : t('range', { min: formatValue(parameter, min), max: formatValue(parameter, max) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rightAligned: { alignItems: 'flex-end' },
});
