import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Tag } from '@/components/common/Tag';
import { useOverlay } from '@/components/overlay/useOverlay';
import { useDescribeClockOffset } from '@/components/tool/useDescribeClockOffset';
import { isClockInSync } from '@/domain/clockOffset';
import type { ToolState } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function ClockCard({ tool }: { tool: ToolState }): ReactElement {
  const { t } = useTranslation('setup');
  const { setupService } = useServices();
  const { showToast } = useOverlay();
  const describeClockOffset = useDescribeClockOffset();
  const isInSync = isClockInSync(tool.clockOffsetMs);
  const syncAction = useAction(async () => {
    await setupService.syncClock(tool);
    showToast(t('clock.synced'));
  });

  return (
    <Card>
      <SectionHeader
        title={t('clock.title')}
        trailing={
          <Tag
            tone={isInSync ? 'ok' : 'warning'}
            icon={isInSync ? 'check' : 'clock-alert-outline'}
            label={describeClockOffset(tool.clockOffsetMs)}
          />
        }
      />
      <AppText color="secondaryText">{t('clock.explanation')}</AppText>
      <Button
        variant="secondary"
        icon="clock-check-outline"
        label={t('clock.sync')}
        isBusy={syncAction.isPending}
        onPress={syncAction.run}
      />
    </Card>
  );
}
