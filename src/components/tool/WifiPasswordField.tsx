import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

/** A masked field with Show and Hide. Neither autofill nor the keyboard may remember its text. */
export function WifiPasswordField(
  fieldProps: Omit<TextFieldProps, 'label' | 'suffix'>,
): ReactElement {
  const { t } = useTranslation('setup');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('fields.password')}
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? 'visible-password' : 'default'}
      autoCapitalize="none"
      autoComplete="off"
      importantForAutofill="no"
      suffix={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          label={t(isVisible ? 'wifi.hidePassword' : 'wifi.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
