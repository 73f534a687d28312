import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import type { IconName } from '@/components/common/Icon';

import { SheetContent } from './SheetContent';

export interface ConfirmOptions {
  title: string;
  subtitle?: string;
  content?: ReactNode;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmOptions {
  onClose(isConfirmed: boolean): void;
}

export function ConfirmSheet({
  title,
  subtitle,
  content,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  isDestructive = false,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetContent
      title={title}
      subtitle={subtitle}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={() => onClose(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            icon={confirmIcon}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
        </ButtonRow>
      }
    >
      {content}
    </SheetContent>
  );
}
