import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { countCharacters } from '@/domain/text';

import { ConfirmSheet } from './ConfirmSheet';

export interface PromptOptions {
  title: string;
  subtitle?: string;
  label: string;
  initialValue: string;
  maxLength: number;
  confirmLabel: string;
  isEmptyAllowed?: boolean;
}

interface PromptSheetProps extends PromptOptions {
  /** Receives the trimmed text, or nothing after Cancel. */
  onClose(text?: string): void;
}

/** Asks for a name. */
export function PromptSheet({
  label,
  initialValue,
  maxLength,
  isEmptyAllowed = false,
  onClose,
  ...confirmOptions
}: PromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const characterCount = countCharacters(text.trim());

  function getErrorMessage(): string | undefined {
    if (characterCount > maxLength) {
      return t('text.tooLong', { maxLength });
    }
    return characterCount === 0 && !isEmptyAllowed ? t('text.empty') : undefined;
  }

  function submitText(): void {
    setHasSubmitted(true);
    if (getErrorMessage() === undefined) {
      onClose(text.trim());
    }
  }

  return (
    <ConfirmSheet
      {...confirmOptions}
      onClose={isConfirmed => (isConfirmed ? submitText() : onClose())}
      content={
        <TextField
          autoFocus
          selectTextOnFocus
          label={label}
          value={text}
          suffix={`${characterCount}/${maxLength}`}
          errorMessage={hasSubmitted ? getErrorMessage() : undefined}
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
      }
    />
  );
}
