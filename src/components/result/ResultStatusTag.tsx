import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/common/Tag';
import type { ResultStatus } from '@/domain/result';

import { STATUS_APPEARANCES } from './statusAppearances';

export function ResultStatusTag({ status }: { status: ResultStatus }): ReactElement {
  const { t } = useTranslation('results');
  return <Tag label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
