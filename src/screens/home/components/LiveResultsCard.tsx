import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOutcome } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsListPaneVisible } from '@/hooks/useIsListPaneVisible';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLiveResults } from '@/hooks/useLiveResults';
import type { ToolNavigation } from '@/navigation/routes';
import { useLiveResultsStore } from '@/stores/useLiveResultsStore';

import { HomeCard } from './HomeCard';

export function LiveResultsCard(): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<ToolNavigation>();
  const isWideLayout = useIsWideLayout();
  const { formatMeasuredTorque, torqueSymbol } = useFormatters();
  const [result] = useLiveResults(useIsListPaneVisible());
  const isLoaded = useLiveResultsStore(state => state.isLoaded);
  const outcome = result && getOutcome(result.status);

  return (
    <HomeCard
      title={t('live.title')}
      caption={t(`homeCard.${outcome ?? (isLoaded ? 'empty' : 'loading')}`)}
      value={result ? formatMeasuredTorque(result.torque) : null}
      unit={torqueSymbol}
      icon={outcome === 'nok' ? 'alert-circle' : 'pulse'}
      tone={outcome ?? 'ok'}
      // In a wide window, the stack's first route already shows Live Results.
      onPress={() =>
        isWideLayout ? navigation.popTo('ToolStart') : navigation.navigate('LiveResults')
      }
    />
  );
}
