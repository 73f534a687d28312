import type { ReactElement } from 'react';

import { HelpButton } from '@/components/common/HelpButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { HelpTopic } from '@/domain/helpTopic';
import { getToolName } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';

interface ConnectedToolHeaderProps {
  title: string;
  helpTopic: HelpTopic;
}

/** Shows the serial too, because a spare has no name and a replacement shares one. */
export function ConnectedToolHeader({ title, helpTopic }: ConnectedToolHeaderProps): ReactElement {
  const tool = useConnectedTool();
  return (
    <ScreenHeader
      title={title}
      subtitle={`${getToolName(tool)} · ${tool.info.serial}`}
      action={<HelpButton topic={helpTopic} />}
    />
  );
}
