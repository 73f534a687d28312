import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/form/TextField';
import { parseEmail } from '@/domain/account';
import { useAction } from '@/hooks/useAction';
import { useFailureText } from '@/hooks/useFailureText';
import { useServices } from '@/hooks/useServices';
import { useAccountStore } from '@/stores/useAccountStore';

import { SignInLayout } from './SignInLayout';

export function EmailStep(): ReactElement {
  const { t } = useTranslation('account');
  const { accountService } = useServices();
  const getFailureText = useFailureText();
  const { account: expiredAccount, emailText } = useAccountStore(state => state);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [requestError, setRequestError] = useState<unknown>(null);
  const requestAction = useAction(
    (address: string) => accountService.requestCode(address),
    setRequestError,
  );
  const signOutAction = useAction(() => accountService.signOut());
  const email = parseEmail(emailText);
  const expiryText = expiredAccount && getFailureText('session_expired');

  function submitEmail(): void {
    setHasSubmitted(true);
    setRequestError(null);
    if (email) {
      requestAction.run(email);
    }
  }

  return (
    <SignInLayout
      title={expiryText?.title ?? t('signIn')}
      message={expiryText?.remedy ?? t('email.message')}
      requestError={requestError}
      submitLabel={requestError ? t('tryAgain') : t('email.submit')}
      isSubmitting={requestAction.isPending}
      onSubmit={submitEmail}
    >
      <Card>
        <TextField
          label={t('email.label')}
          value={emailText}
          errorMessage={hasSubmitted && !email ? t('email.invalid') : undefined}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoFocus={emailText === ''}
          returnKeyType="send"
          onChangeText={text => accountService.setEmailText(text)}
          onSubmitEditing={submitEmail}
        />
        <AppText variant="detail" color="secondaryText">
          {t('email.hint')}
        </AppText>
      </Card>
      {expiredAccount && (
        <Button
          variant="text"
          icon="logout"
          label={t('signOut.label')}
          onPress={signOutAction.run}
        />
      )}
    </SignInLayout>
  );
}
