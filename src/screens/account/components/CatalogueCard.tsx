import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { CatalogueStatus } from '@/domain/catalogue';
import { useFormatters } from '@/hooks/useFormatters';

const FIGURE_KEYS = ['errorCodeCount', 'errorCodeVersion', 'listedFirmwareCount'] as const;

export function CatalogueCard({ status }: { status: CatalogueStatus }): ReactElement {
  const { t } = useTranslation('account');
  const { formatNumber } = useFormatters();
  const figures = FIGURE_KEYS.map(key => ({
    label: t(`catalogues.${key}`),
    value: formatNumber(status[key]),
  }));
  return (
    <Card>
      <SectionHeader title={t('catalogues.title')} />
      <FigureStrip figures={figures} />
      <AppText variant="detail" color="secondaryText">
        {t('catalogues.hint')}
      </AppText>
    </Card>
  );
}
