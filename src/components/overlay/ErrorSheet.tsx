import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import type { AppErrorCode } from '@/domain/appError';
import { useFailureText } from '@/hooks/useFailureText';

import { SheetContent } from './SheetContent';

interface ErrorSheetProps {
  errorCode: AppErrorCode;
  onClose(): void;
}

export function ErrorSheet({ errorCode, onClose }: ErrorSheetProps): ReactElement {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const { title, remedy } = getFailureText(errorCode);
  return (
    <SheetContent
      illustration={<IconTile icon="alert-circle-outline" tone="nok" size={56} />}
      title={title}
      subtitle={remedy}
      footer={<Button label={t('close')} onPress={onClose} />}
    />
  );
}
