import type { ReactElement } from 'react';

import { HelpButton } from '@/components/common/HelpButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getToolName } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';

/** Shows the serial too, because a spare has no name and a replacement shares one. */
export function CloneHeader({ title }: { title: string }): ReactElement {
  const tool = useConnectedTool();
  return (
    <ScreenHeader
      title={title}
      subtitle={`${getToolName(tool)} · ${tool.info.serial}`}
      action={<HelpButton topic="clone" />}
    />
  );
}
