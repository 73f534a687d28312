import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';

interface DraftBannerProps {
  title: string;
  onContinue(): void;
}

/** Leads from a list back to unsaved edits. */
export function DraftBanner({ title, onContinue }: DraftBannerProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('continue'), onPress: onContinue };
  return <Banner tone="warning" icon="pencil-outline" title={title} action={action} />;
}
