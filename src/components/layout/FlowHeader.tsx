import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandSurface } from '@/components/brand/BrandSurface';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { GAP, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { BRAND_PALETTE } from '@/theme/palettes';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface FlowHeaderProps extends ScreenHeaderProps {
  stepNames: string[];
  /** `stepNames.length` marks every step as completed. */
  currentStepIndex: number;
}

/** The brand header of a guided flow, with its numbered steps. */
export function FlowHeader({
  stepNames,
  currentStepIndex,
  ...headerProps
}: FlowHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const stepNumber = Math.min(currentStepIndex + 1, stepNames.length);

  return (
    <BrandSurface style={styles.header}>
      {isFocused && !isWideLayout && <StatusBar barStyle="light-content" />}
      <ScreenHeader {...headerProps} />
      {!isKeyboardVisible && (
        <View
          accessible
          role="group"
          aria-label={t('flowStep', {
            number: stepNumber,
            total: stepNames.length,
            name: stepNames[stepNumber - 1],
          })}
          style={[styles.steps, { marginLeft: left, marginRight: right }]}
        >
          {stepNames.map((name, index) => (
            <View key={name} style={styles.step}>
              <View style={[styles.bar, index <= currentStepIndex && styles.reachedBar]} />
              <View style={styles.label}>
                {index < currentStepIndex && <Icon name="check" size={14} />}
                <AppText
                  variant={index <= currentStepIndex ? 'label' : 'caption'}
                  color={index <= currentStepIndex ? 'text' : 'secondaryText'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.name}
                >
                  {index < currentStepIndex ? name : `${index + 1} ${name}`}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      )}
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: GAP,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  steps: { flexDirection: 'row', gap: 6, padding: SCREEN_MARGIN, paddingTop: 4 },
  step: { flexGrow: 1, flexShrink: 1, minWidth: '18%', gap: 6 },
  bar: { height: 4, borderRadius: RADII.pill, backgroundColor: BRAND_PALETTE.track },
  reachedBar: { backgroundColor: BRAND_PALETTE.text },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
