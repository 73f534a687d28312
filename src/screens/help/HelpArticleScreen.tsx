import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconTile } from '@/components/common/IconTile';
import { InstructionList } from '@/components/common/InstructionList';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import type { RootScreenProps } from '@/navigation/routes';

import { HelpHeading } from './components/HelpHeading';
import { PsetGlossary } from './components/PsetGlossary';
import { TOPIC_ICONS } from './topicIcons';

/** A route of the root stack and, for the second pane beside Help, of the Settings stack. */
export function HelpArticleScreen({
  route,
}: Pick<RootScreenProps<'HelpArticle'>, 'route'>): ReactElement {
  const { topic } = route.params;
  const { t } = useTranslation('help');
  const { title, purpose, steps, notes } = t(`topics.${topic}`, { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ScreenScrollView>
        <HelpHeading
          illustration={<IconTile {...TOPIC_ICONS[topic]} size={56} />}
          title={title}
          message={purpose}
        />
        <SectionHeader title={t('steps')} />
        <InstructionList instructions={Object.values(steps)} />
        {topic === 'psets' && <PsetGlossary />}
        <SectionHeader title={t('notes')} />
        {Object.values(notes).map(note => (
          <Banner key={note} tone="info" icon="lightbulb-on-outline" message={note} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
