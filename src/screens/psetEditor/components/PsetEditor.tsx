import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { getSectionFields, listMainSections } from '@/domain/psetForm/fieldState';
import { EditorContext } from '@/screens/psetEditor/EditorContext';
import type { PsetEditorState } from '@/screens/psetEditor/usePsetEditor';

import { AdvancedCard } from './AdvancedCard';
import { CommonSettingsCard } from './CommonSettingsCard';
import { EditorMenuButton } from './EditorMenuButton';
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
  /** The buttons of the action bar. */
  children: ReactNode;
}

/** The one editor, for a tool's slot and for a virtual Pset. */
export function PsetEditor({
  editor,
  location,
  title,
  subtitle,
  children,
}: PsetEditorProps): ReactElement {
  const { t } = useTranslation('psetEditor');
  const { ranges, submitCount, updateForm } = editor;
  const { name, mode, strategy, units, direction, reverseAllowed } = editor.form.settings;
  const { pset, fields, steps, nameError, stepsError } = editor.evaluation;
  const isSubmitted = submitCount > 0;
  const environment = useMemo(
    () => ({ mode, units, ranges, isSubmitted, updateForm }),
    [mode, units, ranges, isSubmitted, updateForm],
  );

  const header = (
    <ScreenHeader
      title={title}
      subtitle={editor.isEdited ? t('editedSubtitle', { subtitle }) : subtitle}
      action={<EditorMenuButton editor={editor} title={title} />}
    />
  );

  return (
    <EditorContext value={environment}>
      <Screen header={header} footer={<ActionBar>{children}</ActionBar>}>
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
