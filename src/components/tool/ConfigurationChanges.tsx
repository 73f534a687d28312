import type { ReactElement } from 'react';

import type { ToolConfiguration } from '@/domain/configuration';

import { ChangeGroups } from './ChangeGroups';
import { useConfigurationDescriptions } from './useConfigurationDescriptions';

interface ConfigurationChangesProps {
  previous: ToolConfiguration;
  next: ToolConfiguration;
}

/** The differences in General Setup, Wi-Fi, the active Pset and each slot. Place it on a surface. */
export function ConfigurationChanges({ previous, next }: ConfigurationChangesProps): ReactElement {
  const { describeConfigurationChanges } = useConfigurationDescriptions();
  return <ChangeGroups groups={describeConfigurationChanges(previous, next, 'summary')} />;
}
