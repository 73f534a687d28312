import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useCreateVirtualPset } from '@/screens/library/useCreateVirtualPset';
import { RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

/** Floats above the list, except while the keyboard leaves little room for search results. */
export function NewPsetButton(): ReactElement | null {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const createVirtualPset = useCreateVirtualPset();
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.button, { right: SCREEN_MARGIN + insets.right }]}>
      <Button icon="plus" label={t('create.title')} onPress={createVirtualPset} />
    </View>
  );
}

/** Ends the list, so that its last row can scroll clear of the button. */
export function NewPsetButtonSpacer(): ReactElement {
  return <View style={useStyles().spacer} />;
}

const useStyles = createStylesHook(palette => ({
  button: {
    position: 'absolute',
    bottom: SCREEN_MARGIN,
    maxWidth: '90%',
    borderRadius: RADII.button,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
  // The button's height when its label takes two lines at 200% font scale.
  spacer: { height: 92 },
}));
