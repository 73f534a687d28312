import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeOkShare } from '@/domain/analysis/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { useToolHealth } from '@/hooks/useStatistics';
import type { ToolNavigation } from '@/navigation/routes';
import type { ToolHealth } from '@/services/StatisticsService';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { HomeCard } from './HomeCard';

export function StatisticsCard(): ReactElement {
  const { t } = useTranslation(['statistics', 'results']);
  const navigation = useNavigation<ToolNavigation>();
  const { formatNumber } = useFormatters();
  const toolSerial = useConnectedTool().info.serial;
  const health = useToolHealth(toolSerial).data;
  const okShare = health?.today ? computeOkShare(health.today) : null;
  const hasFindings = health !== undefined && health.findings.length > 0;

  function describeHealth({ findings, today }: ToolHealth): string {
    const [finding] = findings;
    if (finding) {
      return findings.length === 1
        ? t('homeCard.failingPset', { slot: finding.revision.psetSlot })
        : t('homeCard.failingPsets', { count: findings.length });
    }
    if (!today) {
      return t('results:recording.fetching');
    }
    return today.cycleCount === 0
      ? t('homeCard.noCycles')
      : t('homeCard.cycles', { count: today.cycleCount });
  }

  return (
    <HomeCard
      title={t('title')}
      caption={health ? describeHealth(health) : t('homeCard.unknown')}
      value={okShare === null ? null : formatNumber(100 * okShare, 1)}
      unit={t('homeCard.unit')}
      icon={hasFindings ? 'alert-circle' : 'chart-box-outline'}
      tone={hasFindings ? 'nok' : 'violet'}
      onPress={() => navigation.navigate('Statistics', { toolSerial })}
    />
  );
}
