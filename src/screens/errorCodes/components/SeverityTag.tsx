import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NOTICE_ICONS, type NoticeTone } from '@/components/common/Banner';
import { Tag } from '@/components/common/Tag';
import type { Severity } from '@/domain/errorCode';

const SEVERITY_TONES: Record<Severity, NoticeTone> = {
  fault: 'nok',
  warn: 'warning',
  info: 'info',
};

export function SeverityTag({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation('errorCodes');
  const tone = SEVERITY_TONES[severity];
  return <Tag tone={tone} icon={NOTICE_ICONS[tone]} label={t(`severity.${severity}`)} />;
}
