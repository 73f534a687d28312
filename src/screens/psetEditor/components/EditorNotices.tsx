import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { getSectionFields } from '@/domain/psetForm/fieldState';
import { SUGGESTED_DIRECTION } from '@/domain/psetForm/form';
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

  if (!isEqual(editor.form.basePset, editor.storedPset)) {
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
export function CustomValuesNotice({ editor }: { editor: PsetEditorState }): ReactElement | null {
  const { t } = useTranslation('psetEditor');
  const { offerSuggestions } = useEditorActions(editor);
  const customFields = getSectionFields(editor.evaluation.allFields, 'advanced').filter(
    field => field.isCustom,
  );
  const isReversed = editor.form.settings.direction !== SUGGESTED_DIRECTION;
  const customCount = customFields.length + (isReversed ? 1 : 0);
  if (customCount === 0 || !editor.evaluation.hasTargets) {
    return null;
  }
  return (
    <Banner
      tone="info"
      title={t('customValues.title', { count: customCount })}
      message={t(isReversed ? 'customValues.counterclockwise' : 'customValues.message')}
      action={{ label: t('suggestions.action'), onPress: () => offerSuggestions('hidden') }}
    />
  );
}
