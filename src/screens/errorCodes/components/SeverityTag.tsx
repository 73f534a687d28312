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

interface SeverityTagProps {
  severity: Severity;
  hasIcon?: boolean;
}

export function SeverityTag({ severity, hasIcon = false }: SeverityTagProps): ReactElement {
  const { t } = useTranslation('errorCodes');
  const tone = SEVERITY_TONES[severity];
  const icon = hasIcon ? NOTICE_ICONS[tone] : undefined;
  return <Tag tone={tone} icon={icon} label={t(`severity.${severity}`)} />;
}
