import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { SheetContent } from '@/components/overlay/SheetContent';
import type { PsetIncompatibility } from '@/domain/library/psetCompatibility';
import type { VirtualPset } from '@/domain/pset';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';

interface IncompatiblePsetSheetProps {
  virtualPset: VirtualPset;
  toolModel: string;
  incompatibility: PsetIncompatibility;
  onClose(): void;
}

export function IncompatiblePsetSheet({
  virtualPset: { pset, targetModel },
  toolModel,
  incompatibility,
  onClose,
}: IncompatiblePsetSheetProps): ReactElement {
  const { t } = useTranslation(['library', 'failures', 'common']);
  const { describeIssueWithField } = useDescribePsetIssue();
  const names = { name: pset.name, targetModel, toolModel };

  return (
    <SheetContent
      illustration={<IconTile icon="cancel" tone="nok" size={56} />}
      title={t('failures:incompatible_tool.title')}
      subtitle={t(`incompatible.${incompatibility.reason}.message`, names)}
      footer={<Button label={t('common:close')} onPress={onClose} />}
    >
      {incompatibility.reason === 'ranges' &&
        incompatibility.errors.map((error, index) => (
          <Banner key={index} tone="nok" message={describeIssueWithField(error)} />
        ))}
    </SheetContent>
  );
}
