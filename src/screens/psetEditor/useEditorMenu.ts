import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import { useAction } from '@/hooks/useAction';
import type { RootNavigation } from '@/navigation/routes';

import { useEditorActions } from './useEditorActions';
import type { PsetEditorState } from './usePsetEditor';

/** Returns the function that opens the menu. It keeps its identity, so the header stays memoised. */
export function useEditorMenu(editor: PsetEditorState, title: string): () => void {
  const { t } = useTranslation(['psetEditor', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { showMenu } = useOverlay();
  const { offerSuggestions, offerDiscard } = useEditorActions(editor);
  const { hasTargets } = editor.evaluation;

  const menu = useAction(() =>
    showMenu({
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
    }),
  );

  return menu.run;
}
