import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useOverlay } from '@/components/overlay/useOverlay';
import { createToolRecord, type ToolState } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

/** `tool` is null while the tool whose statistics are shown is not connected. */
export function ServiceCard({ tool }: { tool: ToolState | null }): ReactElement {
  const { t } = useTranslation('statistics', { keyPrefix: 'service' });
  const { formatDate } = useFormatters();
  const { setupService } = useServices();
  const { confirmAction, showToast } = useOverlay();

  const recordAction = useAction(async (servicedTool: ToolState) => {
    const cycleCount = createToolRecord(servicedTool, Date.now()).cyclesSinceService;
    const isConfirmed = await confirmAction({
      title: t('confirmTitle'),
      subtitle: t('confirmMessage', { cycleCount }),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) {
      await setupService.recordService(servicedTool);
      showToast(t('recorded'));
    }
  });

  function describeLastService({ status: { lastService } }: ToolState): string {
    return lastService ? t('last', { date: formatDate(lastService.at) }) : t('never');
  }

  return (
    <Card>
      <SectionHeader title={t('title')} />
      <AppText color="secondaryText">{tool ? describeLastService(tool) : t('needsTool')}</AppText>
      <Button
        variant="secondary"
        icon="wrench-outline"
        label={t('record')}
        isBusy={recordAction.isPending}
        isDisabled={!tool}
        onPress={() => tool && recordAction.run(tool)}
      />
    </Card>
  );
}
