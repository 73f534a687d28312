import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { RecordSection } from '@/domain/calibrationRecordHtml';

export function RecordSectionCard({ section }: { section: RecordSection }): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionHeader title={section.title} />
      {section.table?.map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={rowIndex === 0 ? 'caption' : 'body'}
              color={rowIndex === 0 ? 'secondaryText' : 'text'}
              align={columnIndex === 0 ? undefined : 'right'}
              maxFontSizeMultiplier={1.3}
              style={styles.cell}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
      {section.facts.map(({ label, value }) => (
        <View key={label} accessible style={[styles.row, styles.fact]}>
          <AppText color="secondaryText">{label}</AppText>
          <AppText variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', columnGap: 8 },
  cell: { flex: 1 },
  fact: { flexWrap: 'wrap', justifyContent: 'space-between' },
  value: { flexShrink: 1 },
});
