import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DotGrid } from '@/components/brand/DotGrid';
import { TOOL_ARTWORK_SIZE, ToolArtwork } from '@/components/brand/ToolArtwork';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { getToolName } from '@/domain/tool';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useConnectedTool } from '@/stores/useConnectionStore';

export function ToolHero(): ReactElement {
  const { t } = useTranslation('home');
  const { formatDate, formatPercent } = useFormatters();
  const isLargeText = useIsLargeText();
  const isNarrowLayout = useIsNarrowLayout();
  const tool = useConnectedTool();
  const { model, serial, firmwareVersion } = tool.info;
  const { batteryPercent } = tool.status;
  const { lastCalibratedAt } = tool.calibration;

  return (
    <View style={styles.hero}>
      <DotGrid hasFadedEdges />
      <View style={styles.facts}>
        <View>
          <AppText
            role="heading"
            variant={isNarrowLayout ? 'heading' : 'pageTitle'}
            maxFontSizeMultiplier={1.4}
          >
            {getToolName(tool)}
          </AppText>
          <AppText
            selectable
            variant="detail"
            color="secondaryText"
          >{`${model} · ${serial}`}</AppText>
        </View>
        <ToolFact
          label={t('battery')}
          value={
            batteryPercent === null ? t('batteryUnknown') : formatPercent(batteryPercent / 100)
          }
          icon={<BatteryIcon batteryPercent={batteryPercent} />}
        />
        <ToolFact label={t('firmware')} value={firmwareVersion} />
        <ToolFact
          label={t('lastCalibrated')}
          value={lastCalibratedAt === null ? t('neverCalibrated') : formatDate(lastCalibratedAt)}
        />
      </View>
      {!isLargeText && (
        <View style={styles.artwork}>
          <ToolArtwork isOn batteryPercent={batteryPercent ?? 0} />
        </View>
      )}
    </View>
  );
}

interface ToolFactProps {
  label: string;
  value: string;
  icon?: ReactNode;
}

function ToolFact({ label, value, icon }: ToolFactProps): ReactElement {
  return (
    <View accessible>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.factValue}>
        {icon}
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    </View>
  );
}

function BatteryIcon({ batteryPercent }: { batteryPercent: number | null }): ReactElement {
  if (batteryPercent === null) {
    return <Icon name="battery-unknown" size={16} color="secondaryText" />;
  }
  if (batteryPercent < 20) {
    return <Icon name="battery-10" size={16} color="nok" />;
  }
  if (batteryPercent < 50) {
    return <Icon name="battery-40" size={16} color="warning" />;
  }
  return <Icon name="battery-80" size={16} color="ok" />;
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', marginTop: -4 },
  facts: { flex: 1, gap: 8 },
  factValue: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  artwork: {
    width: '54%',
    maxWidth: 210,
    marginRight: -8,
    aspectRatio: TOOL_ARTWORK_SIZE.width / TOOL_ARTWORK_SIZE.height,
  },
});
