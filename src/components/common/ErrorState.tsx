import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/appError';
import { useFailureText } from '@/hooks/useFailureText';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const { title, remedy } = getFailureText(getErrorCode(error));
  return (
    <EmptyState icon="alert-circle-outline" tone="nok" title={title} message={remedy}>
      <Button icon="refresh" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
