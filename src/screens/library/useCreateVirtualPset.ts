import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetOption } from '@/components/overlay/OptionSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import { TOOL_MODELS, type ToolModel } from '@/domain/toolModel';
import { useFormatters } from '@/hooks/useFormatters';
import type { LibraryNavigation } from '@/navigation/routes';

/** Returns the function that asks for a tool model and opens the editor for it. */
export function useCreateVirtualPset(): () => Promise<void> {
  const { t } = useTranslation('library');
  const navigation = useNavigation<LibraryNavigation>();
  const { selectOption } = useOverlay();
  const { formatTorque, formatTorqueWithUnit, formatNumber } = useFormatters();

  function createOption({ model, ranges }: ToolModel): SheetOption<string> {
    const description = t('create.ranges', {
      torqueMin: formatTorque(ranges.torqueMinNm),
      torqueMax: formatTorqueWithUnit(ranges.torqueMaxNm),
      speedMax: formatNumber(ranges.speedMaxRpm),
    });
    return { value: model, label: model, description, icon: 'screwdriver', tone: 'info' };
  }

  return async () => {
    const targetModel = await selectOption({
      title: t('create.title'),
      subtitle: t('create.subtitle'),
      options: TOOL_MODELS.map(createOption),
    });
    if (targetModel !== undefined) {
      navigation.navigate('VirtualPsetEditor', { targetModel });
    }
  };
}
