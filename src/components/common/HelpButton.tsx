import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HelpTopic } from '@/domain/helpTopic';
import type { RootNavigation } from '@/navigation/routes';

import { IconButton } from './IconButton';

export function HelpButton({ topic }: { topic: HelpTopic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <IconButton
      icon="help-circle-outline"
      label={t('help')}
      onPress={() => navigation.navigate('HelpArticle', { topic })}
    />
  );
}
