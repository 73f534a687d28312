import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { AppErrorCode } from '@/domain/appError';
import { useFailureText } from '@/hooks/useFailureText';
import { useFormatters } from '@/hooks/useFormatters';
import type { CheckedUpgrade } from '@/services/firmware/upgradeState';

export function CheckList({
  job: { file },
  check: { info, failures },
}: CheckedUpgrade): ReactElement {
  const { t } = useTranslation('firmware');
  const { formatPercent } = useFormatters();
  const modelValue =
    failures.model === 'firmware_wrong_hardware'
      ? t('check.hardwareRevisions', { revisions: file.hardwareRevisions.join(', ') })
      : file.model;

  return (
    <ListCard>
      <CheckRow title={t('check.model')} value={modelValue} failureCode={failures.model} />
      <CheckRow
        title={t('check.checksum')}
        value={`${file.sha256.slice(0, 4)}…${file.sha256.slice(-4)}`}
        failureCode={failures.checksum}
      />
      <CheckRow
        title={t('check.battery')}
        value={info.batteryPercent === null ? null : formatPercent(info.batteryPercent / 100)}
        failureCode={failures.battery}
      />
    </ListCard>
  );
}

interface CheckRowProps {
  /** A failure's own title replaces it. */
  title: string;
  value: string | null;
  failureCode: AppErrorCode | null;
}

function CheckRow({ title, value, failureCode }: CheckRowProps): ReactElement {
  const getFailureText = useFailureText();
  if (!failureCode) {
    return (
      <ListRow
        accessible
        leading={<Icon name="check-circle" color="ok" />}
        title={title}
        trailing={value}
      />
    );
  }
  const failure = getFailureText(failureCode);
  return (
    <ListRow
      accessible
      role="alert"
      leading={<Icon name="close-circle" color="nok" />}
      title={failure.title}
      titleColor="nok"
      subtitle={failure.remedy}
      trailing={value}
    />
  );
}
