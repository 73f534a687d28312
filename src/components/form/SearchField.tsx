import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { CONTROL_HEIGHT, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { createStylesHook, usePalette } from '@/theme/usePalette';

import { useFieldStyles } from './useFieldStyles';

interface SearchFieldProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.text}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={1.5}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  pill: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 2,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
  input: { fontFamily: TEXT_VARIANTS.lead.fontFamily, fontSize: TEXT_VARIANTS.lead.fontSize },
}));
