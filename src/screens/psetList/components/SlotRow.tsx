import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Spinner } from '@/components/common/Spinner';
import { Tag } from '@/components/common/Tag';
import { PsetTarget } from '@/components/pset/PsetTarget';
import { SlotBadge } from '@/components/pset/SlotBadge';
import { findToolPset, type ToolState } from '@/domain/tool';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

interface SlotProps {
  tool: ToolState;
  slot: number;
}

interface SlotRowProps extends SlotProps {
  isBusy?: boolean;
  onPress?(): void;
  onOpenMenu?(): void;
}

export function SlotRow({ tool, slot, isBusy = false, ...handlers }: SlotRowProps): ReactElement {
  const { t } = useTranslation(['psetList', 'psets']);
  const styles = useStyles();
  const pset = findToolPset(tool, slot)?.pset;
  return (
    <ListRow
      accessible
      leading={<SlotBadge tool={tool} slot={slot} />}
      title={pset?.name ?? t('emptySlot')}
      titleColor={pset ? 'text' : 'secondaryText'}
      titleAccessory={slot === tool.status.activeSlot && <Tag tone="ok" label={t('active')} />}
      trailing={isBusy ? <Spinner /> : pset && <PsetTarget pset={pset} />}
      menuName={t('psets:slotTitle', { slot })}
      aria-busy={isBusy}
      {...handlers}
    >
      {pset && (
        <AppText variant="caption" color="secondaryText" style={styles.strategy}>
          {t(`psets:strategies.${pset.strategy}`)}
        </AppText>
      )}
    </ListRow>
  );
}

/** The slot that a confirmation sheet is about. */
export function SlotSummary(slotProps: SlotProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <SlotRow {...slotProps} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  // Extends into the row's gap, which keeps the longest strategy on one line at 390 dp.
  strategy: { marginRight: -8 },
  summary: { borderRadius: RADII.button, backgroundColor: palette.field },
}));
