import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

/** Says what to do in a step of a guided flow. */
export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}
