import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { type Change, ChangeList } from '@/components/common/ChangeList';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { NumberBadge } from '@/components/common/NumberBadge';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Tag } from '@/components/common/Tag';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useOverlay } from '@/components/overlay/useOverlay';
import { PsetTarget } from '@/components/pset/PsetTarget';
import { useConfigurationDescriptions } from '@/components/tool/useConfigurationDescriptions';
import type { ToolConfiguration } from '@/domain/configuration';
import { SLOT_COUNT, type SlottedPset } from '@/domain/pset';
import { useDescribePsetChanges } from '@/hooks/useDescribePsetChanges';

/** Every value of a backup's payload, as sections of a screen. */
export function BackupContents({ payload }: { payload: ToolConfiguration }): ReactElement {
  const { t } = useTranslation(['clone', 'setup']);
  const { describeSetupChanges, describeWifiChanges } = useConfigurationDescriptions();
  const { psets, activeSlot, setup, wifi } = payload;
  return (
    <>
      <SectionHeader
        title={t('setup:changes.psets')}
        trailing={t('detail.usedSlots', { used: psets.length, total: SLOT_COUNT })}
      />
      <ListCard>
        {psets.length === 0 && <ListRow title={t('detail.noPsets')} titleColor="secondaryText" />}
        {psets.map(({ slot, pset }) => (
          <PsetRow key={slot} slot={slot} pset={pset} isActive={slot === activeSlot} />
        ))}
      </ListCard>
      <ValueSection title={t('setup:general.title')} values={describeSetupChanges(null, setup)} />
      {wifi && (
        <ValueSection title={t('setup:wifi.title')} values={describeWifiChanges(null, wifi)} />
      )}
    </>
  );
}

function PsetRow({ slot, pset, isActive }: SlottedPset & { isActive: boolean }): ReactElement {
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
    <ListRow
      leading={<NumberBadge number={slot} variant={isActive ? 'activeSlot' : 'usedSlot'} />}
      title={pset.name}
      titleAccessory={isActive && <Tag tone="ok" label={t('psetList:active')} />}
      subtitle={t(`strategies.${pset.strategy}`)}
      trailing={<PsetTarget pset={pset} />}
      onPress={showValues}
    />
  );
}

function ValueSection({ title, values }: { title: string; values: Change[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {values.map(({ label, next }) => (
          <ListRow key={label} accessible title={label} trailing={next ?? t('none')} />
        ))}
      </ListCard>
    </>
  );
}
