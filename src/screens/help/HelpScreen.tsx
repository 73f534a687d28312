import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { HELP_GROUPS } from '@/domain/helpTopic';
import type { SettingsNavigation } from '@/navigation/routes';

import { HelpHeading } from './components/HelpHeading';
import { TOPIC_ICONS } from './topicIcons';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation<SettingsNavigation>();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ScreenScrollView>
        <HelpHeading
          illustration={<IconTile icon="help-circle-outline" tone="info" size={56} />}
          title={t('heading')}
          message={t('introduction')}
        />
        {HELP_GROUPS.map(({ name, topics }) => (
          <Fragment key={name}>
            <SectionHeader title={t(`groups.${name}`)} />
            <ListCard>
              {topics.map(topic => (
                <ListRow
                  key={topic}
                  hasChevron
                  title={t(`topics.${topic}.title`)}
                  subtitle={t(`topics.${topic}.summary`)}
                  leading={<IconTile {...TOPIC_ICONS[topic]} />}
                  onPress={() => navigation.navigate('HelpArticle', { topic })}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
