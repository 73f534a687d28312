import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCardItem } from '@/components/common/ListCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useDescribeSetupError } from '@/components/tool/useDescribeSetupError';
import { WifiPasswordField } from '@/components/tool/WifiPasswordField';
import type { WifiSettings } from '@/domain/configuration';
import type { SetupErrorCode } from '@/domain/setupValidation';
import { SCREEN_MARGIN } from '@/theme/metrics';

interface WifiOptionProps {
  wifi: WifiSettings;
  isIncluded: boolean;
  password: string;
  errorCode?: SetupErrorCode;
  onToggle(isIncluded: boolean): void;
  onChangePassword(password: string): void;
}

export function WifiOption({
  wifi,
  isIncluded,
  password,
  errorCode,
  onToggle,
  onChangePassword,
}: WifiOptionProps): ReactElement {
  const { t } = useTranslation('clone');
  const describeSetupError = useDescribeSetupError();
  const hasPassword = wifi.wifiSecurity !== 'open';
  return (
    <ListCardItem isFirst isLast>
      <SwitchRow
        title={t('review.wifi')}
        subtitle={t(hasPassword ? 'review.securedNetwork' : 'review.openNetwork', {
          ssid: wifi.wifiSsid,
        })}
        value={isIncluded}
        onChange={onToggle}
      />
      {isIncluded && hasPassword && (
        <View style={styles.field}>
          <WifiPasswordField
            value={password}
            errorMessage={errorCode && describeSetupError(errorCode)}
            returnKeyType="done"
            onChangeText={onChangePassword}
          />
        </View>
      )}
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  field: { padding: SCREEN_MARGIN, paddingTop: 0 },
});
