import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DotGrid } from '@/components/brand/DotGrid';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Measurement } from '@/components/common/Measurement';
import { STATUS_APPEARANCES } from '@/components/result/statusAppearances';
import type { ToolPset } from '@/domain/pset';
import type { Result } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import { RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { DARK_PALETTE } from '@/theme/palettes';
import { createStylesHook, PaletteContext, usePalette } from '@/theme/usePalette';

import { ResultLimitBar } from './ResultLimitBar';

/** Replaces the status, so that a frozen OK is never taken for the rundown just made. */
const PAUSED_APPEARANCE = { icon: 'pause', tone: 'warning' } as const;
/** In a narrower window, the angle, speed and batch move below the torque. */
const MIN_WIDTH_FOR_ONE_LINE = 350;

interface LiveReadoutProps {
  result: Result;
  activePset: ToolPset | null;
  isPaused: boolean;
}

/** The latest result, readable at arm's length. It is dark in both themes. */
export function LiveReadout(props: LiveReadoutProps): ReactElement {
  return (
    <PaletteContext value={DARK_PALETTE}>
      <ReadoutPanel {...props} />
    </PaletteContext>
  );
}

function ReadoutPanel({ result, activePset, isPaused }: LiveReadoutProps): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const styles = useStyles();
  const palette = usePalette();
  const { formatDayAndTime, formatVerdict } = useResultTexts();
  const { icon, tone } = isPaused ? PAUSED_APPEARANCE : STATUS_APPEARANCES[result.status];
  const { formatAngle, formatMeasuredTorque, formatNumber, torqueSymbol } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ONE_LINE;
  const color = isPaused ? 'secondaryText' : 'text';
  const isOfActivePset =
    result.psetSlot === activePset?.slot && result.psetRevision === activePset.revision;

  return (
    <View accessible style={[styles.panel, tone !== 'ok' && { borderColor: palette[tone] }]}>
      <View style={styles.dots}>
        <DotGrid />
      </View>
      <View style={styles.statusLine}>
        <View style={[styles.status, { backgroundColor: palette[tone] }]}>
          <Icon name={icon} size={18} color="onPrimary" />
          <AppText variant="header" color="onPrimary" style={styles.statusText}>
            {isPaused ? t('live.paused.tag') : formatVerdict(result.status)}
          </AppText>
        </View>
        {!isNarrow && <BatchLabel batch={result.batch} />}
      </View>
      <View style={styles.figures}>
        <View style={styles.torque}>
          <AppText variant="readout" color={color} maxFontSizeMultiplier={1}>
            {formatMeasuredTorque(result.torque)}
          </AppText>
          <AppText variant="header" color="secondaryText" maxFontSizeMultiplier={1.5}>
            {torqueSymbol}
          </AppText>
        </View>
        <View style={isNarrow ? styles.figureLine : styles.figureColumn}>
          <Measurement variant="figure" color={color} value={formatAngle(result.angle)} />
          <Measurement
            color={color}
            value={formatNumber(result.speedRpm)}
            unit={t('common:units.rpm')}
          />
          {isNarrow && <BatchLabel batch={result.batch} />}
        </View>
      </View>
      <ResultLimitBar result={result} />
      {!(isOfActivePset && isToday(result.at)) && (
        <AppText variant="label" align="center">
          {t('live.earlierResult', { time: formatDayAndTime(result.at), slot: result.psetSlot })}
        </AppText>
      )}
    </View>
  );
}

function BatchLabel({ batch }: Pick<Result, 'batch'>): ReactElement | null {
  const { t } = useTranslation('results');
  return (
    batch && (
      <AppText variant="label">
        {t('live.batch', { position: batch.position, total: batch.count })}
      </AppText>
    )
  );
}

const useStyles = createStylesHook(palette => ({
  panel: {
    gap: 8,
    padding: SCREEN_MARGIN - 2,
    paddingBottom: 10,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.border,
    borderRadius: RADII.card,
    backgroundColor: palette.field,
  },
  dots: { ...StyleSheet.absoluteFill, opacity: 0.55 },
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginBottom: 4,
  },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.input,
  },
  statusText: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  torque: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  figureLine: {
    width: '100%',
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  figureColumn: { flexGrow: 1, alignItems: 'flex-end' },
}));
