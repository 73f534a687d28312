import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface HelpHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Focusable, because an article has no control from which a hardware keyboard could scroll. */
export function HelpHeading({ illustration, title, message }: HelpHeadingProps): ReactElement {
  return (
    <View tabIndex={0} style={styles.heading}>
      {illustration}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="lead" color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 6, padding: 8 },
});
