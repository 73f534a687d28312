import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { type Finding, FINDING_PERIOD } from '@/domain/analysis/findings';
import { getRevisionKey } from '@/domain/analysis/revision';
import { useResultTexts } from '@/hooks/useResultTexts';
import type { ToolNavigation } from '@/navigation/routes';
import { useStatisticsTexts } from '@/screens/statistics/useStatisticsTexts';

interface FindingLinksProps {
  toolSerial: string;
  findings: Finding[];
}

/** One banner for each failing Pset, which opens its evidence. */
export function FindingLinks({ toolSerial, findings }: FindingLinksProps): ReactElement[] {
  const { t } = useTranslation('statistics');
  const navigation = useNavigation<ToolNavigation>();
  const summarizeFinding = useSummarizeFinding();

  function openEvidence({ revision, quantity }: Finding): void {
    navigation.navigate('PsetStatistics', {
      toolSerial,
      ...getRevisionKey(revision),
      period: FINDING_PERIOD,
      initialTab: quantity ?? 'nok',
    });
  }

  return findings.map(finding => (
    <Banner
      key={finding.revision.psetSlot}
      tone="nok"
      {...summarizeFinding(finding)}
      action={{ label: t('finding.action'), onPress: () => openEvidence(finding) }}
    />
  ));
}

export function FindingDetails({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatMeasurement } = useResultTexts();
  const summarizeFinding = useSummarizeFinding();
  const { title, message } = summarizeFinding(finding);
  const { status, quantity, meanShift } = finding;

  const paragraphs = [message];
  if (quantity && meanShift) {
    const previous = formatMeasurement(quantity, meanShift.previous);
    const next = formatMeasurement(quantity, meanShift.next);
    paragraphs.push(t(`finding.meanShift.${quantity}`, { previous, next }));
  }
  paragraphs.push(t(`finding.advice.${status}`));
  return <Banner tone="nok" title={title} message={paragraphs.join('\n')} />;
}

function useSummarizeFinding(): (finding: Finding) => { title: string; message: string } {
  const { t } = useTranslation('statistics');
  const { formatWeekdayAndDate } = useStatisticsTexts();

  return ({ revision, status, onsetAt, sinceOnset, beforeOnset }) => {
    const sentences: string[] = [t(`finding.reason.${status}`, { ...sinceOnset })];
    if (beforeOnset) {
      sentences.push(t('finding.before', { ...beforeOnset }));
    }
    const pset = { slot: revision.psetSlot, name: revision.psetName };
    const datedTitleKey = beforeOnset ? 'finding.title' : 'finding.titleWithoutOnset';
    const title =
      onsetAt === null
        ? t('finding.titleWithoutDay', pset)
        : t(datedTitleKey, { ...pset, day: formatWeekdayAndDate(onsetAt) });
    return { title, message: sentences.join(' ') };
  };
}
