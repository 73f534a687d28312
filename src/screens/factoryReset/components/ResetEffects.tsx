import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { ToolState } from '@/domain/tool';
import { hasWifi } from '@/domain/toolModel';

export function ResetEffects({ tool }: { tool: ToolState }): ReactElement {
  const { t } = useTranslation('clone');
  return (
    <>
      <Banner tone="warning" message={t('reset.warning')} />
      <EffectCard
        tone="nok"
        title={t('reset.erased.title')}
        lines={[
          t('reset.erased.psets', { used: tool.psets.length }),
          t('reset.erased.setup'),
          ...(hasWifi(tool.info) ? [t('reset.erased.wifi')] : []),
        ]}
      />
      <EffectCard
        tone="ok"
        title={t('reset.kept.title')}
        lines={[t('reset.kept.calibration'), t('reset.kept.counters'), t('reset.kept.records')]}
      />
    </>
  );
}

interface EffectCardProps {
  tone: 'nok' | 'ok';
  title: string;
  lines: string[];
}

function EffectCard({ tone, title, lines }: EffectCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SectionHeader title={title} />
      {lines.map(line => (
        <View key={line} style={styles.line}>
          <Icon name={tone === 'ok' ? 'check-circle' : 'close-circle'} size={20} color={tone} />
          <AppText style={styles.text}>{line}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
