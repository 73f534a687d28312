import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { ToolRecord } from '@/domain/tool';
import { useFormatters } from '@/hooks/useFormatters';
import type { ToolNavigation } from '@/navigation/routes';

export function RecentToolRow({ toolRecord }: { toolRecord: ToolRecord }): ReactElement {
  const navigation = useNavigation<ToolNavigation>();
  const { formatDay } = useFormatters();
  const { name, model, serial, lastSeenAt } = toolRecord;
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon="history" />}
      title={name}
      subtitle={`${model} · ${serial} · ${formatDay(lastSeenAt)}`}
      onPress={() => navigation.navigate('RecentTool', { toolSerial: serial })}
    />
  );
}
