import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change } from '@/components/common/ChangeList';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useConfigurationDescriptions } from '@/components/tool/useConfigurationDescriptions';
import type { ToolConfiguration } from '@/domain/configuration';
import { SLOT_COUNT } from '@/domain/pset';

import { BackupPsetRow } from './BackupPsetRow';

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
          <BackupPsetRow key={slot} slot={slot} pset={pset} isActive={slot === activeSlot} />
        ))}
      </ListCard>
      <ValueSection title={t('setup:general.title')} values={describeSetupChanges(null, setup)} />
      {wifi && (
        <ValueSection title={t('setup:wifi.title')} values={describeWifiChanges(null, wifi)} />
      )}
    </>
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
