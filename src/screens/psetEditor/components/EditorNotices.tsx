import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { getSectionFields } from '@/domain/psetForm/fieldState';
import { useEditorActions } from '@/screens/psetEditor/useEditorActions';
import type { PsetEditorState } from '@/screens/psetEditor/usePsetEditor';

/** Where the edited Pset is stored. */
export type PsetLocation = 'tool' | 'library';

interface DraftNoticeProps {
  editor: PsetEditorState;
  location: PsetLocation;
}

export function DraftNotice({ editor, location }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation(['psetEditor', 'common']);
  const { offerDiscard } = useEditorActions(editor);
  const action = { label: t('discardEdits'), onPress: offerDiscard };

  if (editor.isOutdated) {
    const title = t(`outdated.${location}`);
    return <Banner tone="warning" title={title} message={t('outdated.message')} action={action} />;
  }
  if (editor.isRestored) {
    const title = location === 'tool' ? t('common:draft.restored') : t('restoredInLibrary');
    return <Banner tone="warning" icon="pencil-outline" title={title} action={action} />;
  }
  return null;
}

/** Says that Assembly mode hides values which differ from the suggested ones. */
export function CustomValuesNotice({ editor }: { editor: PsetEditorState }): ReactElement {
  const { t } = useTranslation('psetEditor');
  const { offerSuggestions } = useEditorActions(editor);
  const { pset, allFields, hasTargets } = editor.evaluation;
  const customFields = getSectionFields(allFields, 'advanced').filter(field => field.isCustom);
  return (
    <>
      {pset.direction === 'counterclockwise' && (
        <Banner
          tone="warning"
          icon="rotate-left"
          title={t('customValues.counterclockwise')}
          message={t('customValues.message')}
        />
      )}
      {hasTargets && customFields.length > 0 && (
        <Banner
          tone="info"
          title={t('customValues.title', { count: customFields.length })}
          message={t('customValues.message')}
          action={{ label: t('suggestions.action'), onPress: () => offerSuggestions('hidden') }}
        />
      )}
    </>
  );
}
