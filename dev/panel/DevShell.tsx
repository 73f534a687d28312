import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import { RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { DARK_PALETTE } from '@/theme/palettes';

import { PanelFrame } from './PanelFrame';
import { PanelSection } from './PanelSection';

const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 8;
const PANEL_WIDTH = 420;
/** The smallest window that has room for the panel beside an upright phone. */
const MIN_DOCKED_SIZE = { width: 860, height: 560 };

interface DevShellProps {
  panel: ReactNode;
  /** The app. */
  children: ReactNode;
}

/**
 * Shows `panel` beside a phone-sized app in a wide window, and otherwise as a drawer. Both stay
 * mounted in every layout, so the app keeps its state and automatic rundowns continue.
 */
export function DevShell({ panel, children }: DevShellProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [fillsWindow, setFillsWindow] = useState(false);
  const [isDrawerRequested, setIsDrawerRequested] = useState(false);
  const canDock = width >= MIN_DOCKED_SIZE.width && height >= MIN_DOCKED_SIZE.height;
  const isDocked = canDock && !fillsWindow;
  const isDrawerOpen = !isDocked && isDrawerRequested;
  const isPanelHidden = !isDocked && !isDrawerOpen;
  const closeDrawer = (): void => setIsDrawerRequested(false);

  useEffect(() => {
    if (!isDrawerOpen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsDrawerRequested(false);
      return true;
    });
    return () => subscription.remove();
  }, [isDrawerOpen]);

  return (
    <View style={styles.shell}>
      <View aria-hidden={isDrawerOpen} style={[styles.fill, isDocked && styles.backdrop]}>
        <View style={[styles.fill, isDocked && styles.phone]}>{children}</View>
      </View>
      {isPanelHidden && <DrawerHandle onPress={() => setIsDrawerRequested(true)} />}
      {isDrawerOpen && (
        <Pressable aria-hidden tabIndex={-1} onPress={closeDrawer} style={styles.scrim} />
      )}
      <View style={[styles.panel, !isDocked && styles.drawer, isPanelHidden && styles.hidden]}>
        <PanelFrame onClose={isDocked ? null : closeDrawer}>
          {panel}
          {canDock && (
            <PanelSection title="Window">
              <ListCard>
                <SwitchRow
                  title="Fill the window"
                  subtitle="Shows the app’s tablet layout"
                  value={fillsWindow}
                  onChange={setFillsWindow}
                />
              </ListCard>
            </PanelSection>
          )}
        </PanelFrame>
      </View>
    </View>
  );
}

/** No wider than the screen margin, so that it covers none of the app's controls. */
function DrawerHandle({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Open simulator"
      onPress={onPress}
      style={({ pressed }) => [styles.handle, pressed && styles.pressedHandle]}
    >
      <Icon name="chevron-left" size={SCREEN_MARGIN} color="onPrimary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    backgroundColor: DARK_PALETTE.track,
  },
  phone: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    overflow: 'hidden',
    borderWidth: BEZEL_WIDTH,
    borderRadius: RADII.sheet + BEZEL_WIDTH,
    borderColor: DARK_PALETTE.field,
  },
  panel: { width: PANEL_WIDTH, maxWidth: '100%' },
  drawer: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  hidden: { display: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: DARK_PALETTE.scrim },
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    height: 64,
    justifyContent: 'center',
    borderTopLeftRadius: RADII.input,
    borderBottomLeftRadius: RADII.input,
    backgroundColor: DARK_PALETTE.strongBorder,
    opacity: 0.75,
  },
  pressedHandle: { opacity: 1 },
});
