import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Spinner } from '@/components/common/Spinner';
import { Tag } from '@/components/common/Tag';
import { PsetTarget } from '@/components/pset/PsetTarget';
import { SlotBadge } from '@/components/pset/SlotBadge';
import { findToolPset, type ToolState } from '@/domain/tool';

interface SlotRowProps {
  tool: ToolState;
  slot: number;
  isBusy: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

export function SlotRow({ tool, slot, isBusy, onPress, onOpenMenu }: SlotRowProps): ReactElement {
  const { t } = useTranslation(['psetList', 'psets']);
  const pset = findToolPset(tool, slot)?.pset;
  return (
    <ListRow
      leading={<SlotBadge tool={tool} slot={slot} />}
      title={pset?.name ?? t('emptySlot')}
      titleColor={pset ? 'text' : 'secondaryText'}
      titleAccessory={slot === tool.status.activeSlot && <Tag tone="ok" label={t('active')} />}
      subtitle={pset && t(`psets:strategies.${pset.strategy}`)}
      trailing={isBusy ? <Spinner /> : pset && <PsetTarget pset={pset} />}
      menuName={t('psets:slotTitle', { slot })}
      aria-busy={isBusy}
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    />
  );
}
