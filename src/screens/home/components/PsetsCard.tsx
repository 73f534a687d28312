import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SLOT_COUNT } from '@/domain/pset';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { HomeCard } from './HomeCard';

export function PsetsCard(): ReactElement {
  const { t } = useTranslation('psetList');
  const navigation = useNavigation<ToolNavigation>();
  const { psets } = useConnectedTool();
  return (
    <HomeCard
      title={t('title')}
      caption={t('home.caption')}
      value={String(psets.length)}
      unit={t('home.ofTotal', { total: SLOT_COUNT })}
      icon="tune-variant"
      tone="info"
      onPress={() => navigation.navigate('PsetList')}
    />
  );
}
