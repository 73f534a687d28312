import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { RecordSection } from '@/domain/calibrationRecordHtml';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { createStylesHook } from '@/theme/usePalette';

export function RecordSectionCard({ section }: { section: RecordSection }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowLayout = useIsNarrowLayout();
  const Table = isLargeText || isNarrowLayout ? StackedTable : GridTable;

  return (
    <Card style={styles.card}>
      <SectionHeader title={section.title} />
      {section.table && <Table table={section.table} />}
      {section.facts.map(fact => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Card>
  );
}

function GridTable({ table }: { table: string[][] }): ReactElement[] {
  const styles = useStyles();
  return table.map((cells, rowIndex) => (
    <View key={rowIndex} accessible style={styles.row}>
      {cells.map((cell, columnIndex) => (
        <AppText
          key={columnIndex}
          variant={rowIndex === 0 ? 'caption' : 'body'}
          color={rowIndex === 0 ? 'secondaryText' : 'text'}
          align={columnIndex === 0 ? undefined : 'right'}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </View>
  ));
}

/** Gives each cell its own line, labelled with its column header. */
function StackedTable({ table: [header = [], ...rows] }: { table: string[][] }): ReactElement[] {
  const styles = useStyles();
  return rows.map((cells, rowIndex) => (
    <View key={rowIndex} style={styles.stackedRow}>
      {header.map((label, columnIndex) => (
        <Fact key={label} label={label} value={cells[columnIndex]} />
      ))}
    </View>
  ));
}

function Fact({ label, value }: { label: string; value?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, styles.fact]}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  card: { gap: 8 },
  row: { flexDirection: 'row', columnGap: 4 },
  cell: { flex: 1 },
  stackedRow: { paddingBottom: 8, borderBottomWidth: 1, borderColor: palette.border },
  fact: { flexWrap: 'wrap', columnGap: 8 },
  value: { flexGrow: 1, flexShrink: 1 },
}));
