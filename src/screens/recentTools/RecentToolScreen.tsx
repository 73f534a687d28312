import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useToolRecord } from '@/hooks/useTools';
import type { ToolScreenProps } from '@/navigation/routes';
import type { Tone } from '@/theme/palettes';

import { ToolRecordSummary } from './components/ToolRecordSummary';

const RECORD_LINKS = [
  { routeName: 'Statistics', icon: 'chart-box-outline', tone: 'violet' },
  { routeName: 'ResultHistory', icon: 'pulse', tone: 'ok' },
  { routeName: 'Logs', icon: 'file-document-outline', tone: 'ok' },
  { routeName: 'CalibrationHistory', icon: 'scale-balance', tone: 'warning' },
  { routeName: 'Snapshots', icon: 'history', tone: 'violet' },
  { routeName: 'AuditLog', icon: 'shield-check-outline', tone: 'violet' },
] as const satisfies { routeName: string; icon: IconName; tone: Tone }[];

export function RecentToolScreen({
  route,
  navigation,
}: ToolScreenProps<'RecentTool'>): ReactElement {
  const { t } = useTranslation('clone');
  const { toolSerial } = route.params;
  const toolRecord = useToolRecord(toolSerial);

  return (
    <Screen
      header={
        <ScreenHeader
          title={toolRecord?.name ?? toolSerial}
          subtitle={toolRecord && `${toolRecord.model} · ${toolSerial}`}
        />
      }
    >
      <ScreenScrollView>
        {toolRecord && <ToolRecordSummary toolRecord={toolRecord} />}
        <SectionHeader title={t('recent.records')} />
        <ListCard>
          {RECORD_LINKS.map(({ routeName, icon, tone }) => (
            <ListRow
              key={routeName}
              hasChevron
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`recent.links.${routeName}`)}
              onPress={() => navigation.navigate(routeName, { toolSerial })}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
