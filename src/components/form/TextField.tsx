import { type ReactElement, type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { usePalette } from '@/theme/usePalette';

import { FieldMessage } from './FieldMessage';
import { FieldRegistryContext } from './FieldRegistry';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** For a field whose column has a visible header. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  value: string;
  /** A unit, a character count or a button. A string is shown as secondary text. */
  suffix?: ReactNode;
  errorMessage?: string;
  /** Marks the field when its message is shown elsewhere, as below a `FieldRow`. */
  hasError?: boolean;
  onBlur?(): void;
}

/** A labelled input. Its return key moves to the next field unless `onSubmitEditing` is given. */
export function TextField({
  label,
  isLabelHidden = false,
  suffix,
  errorMessage,
  hasError = errorMessage !== undefined,
  selectTextOnFocus = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const fieldRegistry = useContext(FieldRegistryContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(
    () => fieldRegistry?.registerField({ containerRef, inputRef, hasError }),
    [fieldRegistry, hasError],
  );

  function handleFocus(): void {
    setIsFocused(true);
    void fieldRegistry?.revealFocusedInput();
    // Android's own `selectTextOnFocus` selects again at the next layout, as when the character
    // count widens to 10/20. The next key would then replace everything typed so far.
    if (selectTextOnFocus && Platform.OS === 'android') {
      inputRef.current?.setSelection(0, inputProps.value.length);
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorMessage}
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.text}
          returnKeyType="next"
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
          submitBehavior="submit"
          onSubmitEditing={() => fieldRegistry?.focusNextInput(inputRef)}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {typeof suffix === 'string' ? (
          <AppText variant="label" color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
      {errorMessage !== undefined && <FieldMessage message={errorMessage} />}
    </View>
  );
}
