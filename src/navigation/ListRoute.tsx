import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

/** A stack's first route. In a wide window its list is in the left pane, so this pane says so. */
export function ListRoute({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  if (!isWideLayout) {
    return children;
  }
  return <EmptyState icon={icon} title={t('emptyPane.title')} message={t('emptyPane.message')} />;
}
