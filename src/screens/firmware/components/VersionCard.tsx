import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Measurement } from '@/components/common/Measurement';

interface VersionCardProps {
  label: string;
  version: string;
  description: string;
}

export function VersionCard({ label, version, description }: VersionCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <Measurement variant="figureLarge" value={version} />
        <AppText color="secondaryText">{description}</AppText>
      </View>
      <IconTile icon="chip" tone="warning" size={64} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
