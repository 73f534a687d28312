import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { RootNavigation } from '@/navigation/routes';
import { useEditorActions } from '@/screens/psetEditor/useEditorActions';
import type { PsetEditorState } from '@/screens/psetEditor/usePsetEditor';

interface EditorMenuButtonProps {
  editor: PsetEditorState;
  title: string;
}

export function EditorMenuButton({ editor, title }: EditorMenuButtonProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { showMenu } = useOverlay();
  const { offerSuggestions, offerDiscard } = useEditorActions(editor);
  const { hasTargets } = editor.evaluation;

  function openMenu(): Promise<void> {
    return showMenu({
      title,
      items: [
        {
          icon: 'auto-fix',
          label: t('suggestions.action'),
          description: t(hasTargets ? 'suggestions.description' : 'suggestions.needsTarget'),
          isDisabled: !hasTargets,
          onPress: () => offerSuggestions('all'),
        },
        {
          icon: 'help-circle-outline',
          label: t('common:help'),
          onPress: () => navigation.navigate('HelpArticle', { topic: 'psets' }),
        },
        {
          icon: 'undo-variant',
          tone: 'nok',
          label: t('discardEdits'),
          isDisabled: !editor.isEdited,
          onPress: offerDiscard,
        },
      ],
    });
  }

  return <IconButton icon="dots-vertical" label={t('menu')} onPress={openMenu} />;
}
