import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useServices } from '@/hooks/useServices';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';
import { RADII } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { createStylesHook } from '@/theme/usePalette';

/** Four tiles fit a 320 dp screen at the default font size. */
const MIN_TILE_WIDTH = 74;

export function HomeTiles(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { navigate } = useNavigation<ToolNavigation>();
  const { connectionService } = useServices();
  const toolSerial = useConnectedTool().info.serial;

  return (
    <View style={styles.grid}>
      <Tile
        icon="cog-outline"
        tone="info"
        label={t('tiles.generalSetup')}
        onPress={() => navigate('GeneralSetup')}
      />
      <Tile
        icon="content-copy"
        tone="violet"
        label={t('tiles.clone')}
        onPress={() => navigate('Clone')}
      />
      <Tile
        icon="file-document-outline"
        tone="ok"
        label={t('tiles.logs')}
        onPress={() => navigate('Logs', { toolSerial })}
      />
      <Tile
        icon="chip"
        tone="warning"
        label={t('tiles.firmware')}
        onPress={() => navigate('Firmware')}
      />
      <Tile icon="wifi" tone="info" label={t('tiles.wifi')} onPress={() => navigate('Wifi')} />
      <Tile
        icon="shield-check-outline"
        tone="violet"
        label={t('tiles.audit')}
        onPress={() => navigate('AuditLog', { toolSerial })}
      />
      <Tile
        icon="restore-alert"
        tone="nok"
        label={t('tiles.factoryReset')}
        onPress={() => navigate('FactoryReset')}
      />
      <Tile
        icon="power-plug-off-outline"
        tone="neutral"
        label={t('tiles.disconnect')}
        onPress={() => connectionService.disconnect()}
      />
    </View>
  );
}

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

function Tile({ icon, tone, label, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, { minWidth }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={26} color={tone} />
      </View>
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, marginTop: -4 },
  tile: {
    flexGrow: 1,
    flexBasis: '24%',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
  icon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
}));
