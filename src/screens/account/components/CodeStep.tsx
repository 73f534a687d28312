import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/form/TextField';
import { useOverlay } from '@/components/overlay/useOverlay';
import { type CodeRequest, normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/account';
import { getErrorCode } from '@/domain/appError';
import { useAction } from '@/hooks/useAction';
import { useFailureText } from '@/hooks/useFailureText';
import { useServices } from '@/hooks/useServices';
import { useRemainingSeconds } from '@/screens/account/useRemainingSeconds';

import { SignInLayout } from './SignInLayout';

const RESEND_DELAY_MS = 30_000;

export function CodeStep({ codeRequest }: { codeRequest: CodeRequest }): ReactElement {
  const { email, sentAt } = codeRequest;
  const { t } = useTranslation('account');
  const { accountService } = useServices();
  const { showToast } = useOverlay();
  const getFailureText = useFailureText();
  const resendSeconds = useRemainingSeconds(sentAt + RESEND_DELAY_MS);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [signInError, setSignInError] = useState<unknown>(null);
  const [resendError, setResendError] = useState<unknown>(null);

  const signInAction = useAction(
    (completeCode: string) => accountService.signIn(email, completeCode),
    setSignInError,
  );
  const resendAction = useAction(async () => {
    clearErrors();
    await accountService.requestCode(email);
    setCode('');
    showToast(t('code.resent'));
  }, setResendError);

  function clearErrors(): void {
    setIsIncomplete(false);
    setSignInError(null);
    setResendError(null);
  }

  function submitCode(submittedCode: string): void {
    clearErrors();
    if (submittedCode.length === SIGN_IN_CODE_LENGTH) {
      signInAction.run(submittedCode);
    } else {
      setIsIncomplete(true);
    }
  }

  function changeCode(text: string): void {
    const nextCode = normalizeSignInCode(text);
    // The field keeps the code that is being verified, so that a rejection describes that code.
    if (signInAction.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    clearErrors();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      signInAction.run(nextCode);
    }
  }

  const isRejected = getErrorCode(signInError) === 'sign_in_code_invalid';
  const rejectionText = isRejected ? getFailureText('sign_in_code_invalid') : undefined;
  const requestError = isRejected ? null : signInError;

  return (
    <SignInLayout
      title={t('code.title')}
      message={t('code.message', { email })}
      requestError={requestError ?? resendError}
      submitLabel={requestError ? t('tryAgain') : t('signIn')}
      isSubmitting={signInAction.isPending}
      onSubmit={() => submitCode(code)}
    >
      <Card>
        <TextField
          autoFocus
          label={t('code.label')}
          value={code}
          errorMessage={isIncomplete ? t('code.incomplete') : rejectionText?.title}
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="done"
          onChangeText={changeCode}
          onSubmitEditing={() => submitCode(code)}
        />
        <AppText variant="detail" color="secondaryText">
          {rejectionText?.remedy ?? t('code.hint')}
        </AppText>
      </Card>
      <View>
        <Button
          variant="text"
          icon="email-sync-outline"
          label={
            resendSeconds > 0 ? t('code.resendIn', { seconds: resendSeconds }) : t('code.resend')
          }
          isDisabled={resendSeconds > 0}
          isBusy={resendAction.isPending}
          onPress={resendAction.run}
        />
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('code.changeEmail')}
          onPress={() => accountService.cancelCodeRequest()}
        />
      </View>
    </SignInLayout>
  );
}
