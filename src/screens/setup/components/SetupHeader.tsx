import type { ReactElement } from 'react';

import { HelpButton } from '@/components/common/HelpButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getToolName } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';

export function SetupHeader({ title }: { title: string }): ReactElement {
  const toolName = getToolName(useConnectedTool());
  return <ScreenHeader title={title} subtitle={toolName} action={<HelpButton topic="setup" />} />;
}
