import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { useOverlay } from '@/components/overlay/useOverlay';
import { LANGUAGE_NAMES, LANGUAGES, resolveLocale } from '@/domain/language';
import { APPEARANCES, type Settings } from '@/domain/settings';
import { TORQUE_UNIT_SYMBOLS, TORQUE_UNITS } from '@/domain/units';
import { useAction } from '@/hooks/useAction';
import { useDeviceLanguageTags } from '@/hooks/useDeviceLanguageTags';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/useSettingsStore';

import { ChoiceRow } from './ChoiceRow';

const MAX_TECHNICIAN_NAME_LENGTH = 40;

export function PreferenceList(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { settingsService, platform } = useServices();
  const { promptText } = useOverlay();
  const settings = useSettingsStore(state => state);
  const deviceLocale = resolveLocale(null, useDeviceLanguageTags(platform.deviceInfo));
  const { run: updateSettings } = useAction((changes: Partial<Settings>) =>
    settingsService.updateSettings(changes),
  );

  async function editTechnicianName(): Promise<void> {
    const name = await promptText({
      title: t('technician.title'),
      subtitle: t('technician.hint'),
      label: t('technician.label'),
      initialValue: settings.technicianName ?? '',
      maxLength: MAX_TECHNICIAN_NAME_LENGTH,
      confirmLabel: t('common:save'),
      isEmptyAllowed: true,
    });
    if (name !== undefined) {
      updateSettings({ technicianName: name === '' ? null : name });
    }
  }

  return (
    <ListCard>
      <ChoiceRow
        title={t('language.title')}
        valueText={LANGUAGE_NAMES[settings.language ?? deviceLocale.language]}
        leading={<IconTile icon="translate" tone="info" />}
        options={[
          {
            value: null,
            label: t('language.followDevice'),
            description: LANGUAGE_NAMES[deviceLocale.language],
          },
          ...LANGUAGES.map(language => ({ value: language, label: LANGUAGE_NAMES[language] })),
        ]}
        selectedValue={settings.language}
        onChange={language => updateSettings({ language })}
      />
      <ChoiceRow
        title={t('units.title')}
        subtitle={t('units.hint')}
        valueText={TORQUE_UNIT_SYMBOLS[settings.defaultUnits]}
        leading={<IconTile icon="ruler" tone="ok" />}
        options={TORQUE_UNITS.map(unit => ({
          value: unit,
          label: TORQUE_UNIT_SYMBOLS[unit],
          description: t(`units.${unit}`),
        }))}
        selectedValue={settings.defaultUnits}
        onChange={defaultUnits => updateSettings({ defaultUnits })}
      />
      <ChoiceRow
        title={t('appearance.title')}
        valueText={t(`appearance.${settings.appearance}`)}
        leading={<IconTile icon="theme-light-dark" tone="violet" />}
        options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
        selectedValue={settings.appearance}
        onChange={appearance => updateSettings({ appearance })}
      />
      <ListRow
        hasChevron
        title={t('technician.title')}
        leading={<IconTile icon="account-hard-hat-outline" tone="warning" />}
        subtitle={settings.technicianName ?? t('technician.notSet')}
        onPress={editTechnicianName}
      />
    </ListCard>
  );
}
