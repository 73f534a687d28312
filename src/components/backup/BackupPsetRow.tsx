import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChangeList } from '@/components/common/ChangeList';
import { NumberBadge } from '@/components/common/NumberBadge';
import { Tag } from '@/components/common/Tag';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useOverlay } from '@/components/overlay/useOverlay';
import { PsetRow } from '@/components/pset/PsetRow';
import type { SlottedPset } from '@/domain/pset';
import { useDescribePsetChanges } from '@/hooks/useDescribePsetChanges';

/** A read-only Pset. A tap shows all its values. */
export function BackupPsetRow({
  slot,
  pset,
  isActive,
}: SlottedPset & { isActive: boolean }): ReactElement {
  const { t } = useTranslation(['psets', 'psetList', 'common']);
  const { showSheet } = useOverlay();
  const describePsetChanges = useDescribePsetChanges();

  function showValues(): void {
    void showSheet(close => (
      <SheetContent
        title={pset.name}
        subtitle={t('slotTitle', { slot })}
        footer={<Button variant="secondary" label={t('common:close')} onPress={() => close()} />}
      >
        <ChangeList changes={describePsetChanges(null, pset)} />
      </SheetContent>
    ));
  }

  return (
    <PsetRow
      leading={<NumberBadge number={slot} variant={isActive ? 'activeSlot' : 'usedSlot'} />}
      pset={pset}
      titleAccessory={isActive && <Tag tone="ok" label={t('psetList:active')} />}
      subtitle={t(`strategies.${pset.strategy}`)}
      onPress={showValues}
    />
  );
}
