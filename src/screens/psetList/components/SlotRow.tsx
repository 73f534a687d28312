import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { PsetRow } from '@/components/pset/PsetRow';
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

export function SlotRow({ tool, slot, isBusy, ...handlers }: SlotRowProps): ReactElement {
  const { t } = useTranslation(['psetList', 'psets']);
  const styles = useStyles();
  const pset = findToolPset(tool, slot)?.pset;
  const rowProps = {
    leading: <SlotBadge tool={tool} slot={slot} />,
    menuName: t('psets:slotTitle', { slot }),
    ...handlers,
  };
  if (!pset) {
    return <ListRow title={t('emptySlot')} titleColor="secondaryText" {...rowProps} />;
  }
  return (
    <PsetRow
      accessible
      pset={pset}
      isBusy={isBusy}
      titleAccessory={slot === tool.status.activeSlot && <Tag tone="ok" label={t('active')} />}
      {...rowProps}
    >
      <AppText variant="caption" color="secondaryText" style={styles.strategy}>
        {t(`psets:strategies.${pset.strategy}`)}
      </AppText>
    </PsetRow>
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
