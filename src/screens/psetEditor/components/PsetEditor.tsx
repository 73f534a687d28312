import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { getSectionFields, listMainSections } from '@/domain/psetForm/fieldState';
import { EditorContext } from '@/screens/psetEditor/EditorContext';
import { useEditorMenu } from '@/screens/psetEditor/useEditorMenu';
import type { PsetEditorState } from '@/screens/psetEditor/usePsetEditor';

import { AdvancedCard } from './AdvancedCard';
import { CommonSettingsCard } from './CommonSettingsCard';
import { EditorActionBar, type EditorButton, EditorHeader } from './EditorBars';
import { CustomValuesNotice, DraftNotice, type PsetLocation } from './EditorNotices';
import { ParameterSection } from './ParameterSection';
import { PrevailingProfile, StepProfile } from './PsetProfiles';
import { ModeSelector, NameField, StrategyField } from './SettingFields';
import { StepList } from './StepList';

interface PsetEditorProps {
  editor: PsetEditorState;
  location: PsetLocation;
  title: string;
  subtitle: string;
  buttons: EditorButton[];
}

/** The one editor, for a tool's slot and for a virtual Pset. Its parts are memoised for typing. */
export function PsetEditor({
  editor,
  location,
  title,
  subtitle,
  buttons,
}: PsetEditorProps): ReactElement {
  const { t } = useTranslation('psetEditor');
  const { ranges, submitCount, updateForm } = editor;
  const { name, mode, strategy, units, direction, reverseAllowed } = editor.form.settings;
  const { pset, fields, steps, nameError, stepsError } = editor.evaluation;
  const openMenu = useEditorMenu(editor, title);
  const isSubmitted = submitCount > 0;
  const environment = useMemo(
    () => ({ mode, units, ranges, isSubmitted, updateForm }),
    [mode, units, ranges, isSubmitted, updateForm],
  );

  const header = (
    <EditorHeader
      title={title}
      subtitle={editor.isEdited ? t('editedSubtitle', { subtitle }) : subtitle}
      onOpenMenu={openMenu}
    />
  );

  return (
    <EditorContext value={environment}>
      <Screen header={header} footer={<EditorActionBar buttons={buttons} />}>
        <ScreenScrollView submitCount={submitCount}>
          <DraftNotice editor={editor} location={location} />
          <ModeSelector />
          <Card>
            <NameField name={name} error={nameError} />
            <StrategyField strategy={strategy} />
            {strategy === 'prevailing_torque' && <PrevailingProfile values={pset} />}
            {steps.length > 0 && <StepProfile steps={steps} />}
          </Card>
          {strategy === 'multi_step' && <StepList steps={steps} error={stepsError} />}
          {listMainSections(fields).map(section => (
            <Card key={section.name}>
              <ParameterSection {...section} />
            </Card>
          ))}
          <AdvancedCard fields={getSectionFields(fields, 'advanced')} direction={direction} />
          <CommonSettingsCard
            fields={getSectionFields(fields, 'common')}
            reverseAllowed={reverseAllowed}
          />
          {mode === 'assembly' && <CustomValuesNotice editor={editor} />}
        </ScreenScrollView>
      </Screen>
    </EditorContext>
  );
}
