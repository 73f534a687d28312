import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SlotBadge } from '@/components/pset/SlotBadge';
import { getFinalTarget } from '@/domain/psetParameters';
import { findToolPset } from '@/domain/tool';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

/** The Pset that the next rundown will use. */
export function ActivePsetCard(): ReactElement {
  const { t } = useTranslation(['psetList', 'psets']);
  const navigation = useNavigation<ToolNavigation>();
  const { formatValueWithUnit } = usePsetFormatters();
  const tool = useConnectedTool();
  const activePset = findToolPset(tool, tool.status.activeSlot);

  if (!activePset) {
    return (
      <ListCard>
        <ListRow
          hasChevron
          leading={<IconTile icon="alert-outline" tone="warning" />}
          title={t('noActive.title')}
          subtitle={t('noActive.message')}
          onPress={() => navigation.navigate('PsetList')}
        />
      </ListCard>
    );
  }

  const { slot, pset } = activePset;
  const finalTarget = getFinalTarget(pset);
  const target = finalTarget ? formatValueWithUnit(finalTarget.parameter, finalTarget.target) : '–';
  return (
    <ListCard>
      <ListRow
        hasChevron
        leading={<SlotBadge tool={tool} slot={slot} />}
        title={pset.name}
        subtitle={t('home.activeSummary', { target, mode: t(`psets:modes.${pset.mode}`) })}
        onPress={() => navigation.navigate('PsetEditor', { slot })}
      />
    </ListCard>
  );
}
