import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { HelpButton } from '@/components/common/HelpButton';
import { ListCardItem } from '@/components/common/ListCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { SLOT_COUNT, SLOTS } from '@/domain/pset';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { SlotDraftBanners } from './components/SlotDraftBanners';
import { SlotRow } from './components/SlotRow';
import { useSlotFilter } from './useSlotFilter';
import { useSlotMenu } from './useSlotMenu';

const FILTERS = ['all', 'used', 'empty'] as const;

export function PsetListScreen(): ReactElement {
  const { t } = useTranslation('psetList');
  const navigation = useNavigation<ToolNavigation>();
  const tool = useConnectedTool();
  const { openMenu, busySlot } = useSlotMenu(tool);
  const [filter, setFilter] = useSlotFilter();

  const usedSlots = tool.psets.map(({ slot }) => slot);
  const emptySlots = SLOTS.filter(slot => !usedSlots.includes(slot));
  const slotsByFilter = { all: SLOTS, used: usedSlots, empty: emptySlots };
  const slots = slotsByFilter[filter];
  const openEditor = (slot: number): void => navigation.navigate('PsetEditor', { slot });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={t('subtitle', { count: usedSlots.length, total: SLOT_COUNT })}
          action={<HelpButton topic="psets" />}
        />
      }
    >
      <ScreenList
        data={slots}
        keyExtractor={String}
        header={
          <>
            <ChipRow>
              {FILTERS.map(option => (
                <Chip
                  key={option}
                  label={t(`filters.${option}`, { total: slotsByFilter[option].length })}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipRow>
            <SlotDraftBanners toolSerial={tool.info.serial} onContinue={openEditor} />
            {usedSlots.length > 0 && tool.status.activeSlot === null && (
              <Banner tone="warning" title={t('noActive.title')} message={t('noActive.remedy')} />
            )}
          </>
        }
        renderItem={({ item: slot, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === slots.length - 1}>
            <SlotRow
              tool={tool}
              slot={slot}
              isBusy={slot === busySlot}
              onPress={() => openEditor(slot)}
              onOpenMenu={() => openMenu(slot)}
            />
          </ListCardItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="tune-variant"
            title={t(filter === 'used' ? 'noneUsed.title' : 'noneEmpty.title')}
            message={t(filter === 'used' ? 'noneUsed.message' : 'noneEmpty.message')}
          >
            <Button variant="secondary" label={t('showAll')} onPress={() => setFilter('all')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
