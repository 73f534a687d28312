import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { PSET_MODES, STRATEGIES } from '@/domain/pset';

export function PsetGlossary(): ReactElement {
  const { t } = useTranslation(['help', 'psets', 'psetEditor']);
  return (
    <>
      <SectionHeader title={t('strategies')} />
      <ListCard>
        {STRATEGIES.map(strategy => (
          <ListRow
            key={strategy}
            accessible
            title={t(`psets:strategies.${strategy}`)}
            subtitle={t(`psetEditor:strategyDescriptions.${strategy}`)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('modes.title')} />
      <ListCard>
        {PSET_MODES.map(mode => (
          <ListRow
            key={mode}
            accessible
            title={t(`psets:modes.${mode}`)}
            subtitle={t(`modes.${mode}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
