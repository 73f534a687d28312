import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useOverlay } from '@/components/overlay/useOverlay';

interface LicenseRowProps {
  name: string;
  license: string;
  text: string | undefined;
}

export function LicenseRow({ name, license, text }: LicenseRowProps): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();

  function showLicenseText(): void {
    void showSheet(close => (
      <SheetContent
        title={name}
        subtitle={license}
        footer={<Button variant="secondary" label={t('close')} onPress={() => close()} />}
      >
        <AppText variant="detail">{text}</AppText>
      </SheetContent>
    ));
  }

  return <ListRow hasChevron title={name} subtitle={license} onPress={showLicenseText} />;
}
