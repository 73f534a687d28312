import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { type Change, ChangeList } from '@/components/common/ChangeList';
import { GAP } from '@/theme/metrics';

export interface ChangeGroup {
  title?: string;
  changes: Change[];
}

/** Lists of old and new values, each below its title. Place it on a surface. */
export function ChangeGroups({ groups }: { groups: ChangeGroup[] }): ReactElement {
  const { t } = useTranslation('setup');
  return (
    <View style={styles.groups}>
      {groups.length === 0 && <AppText color="secondaryText">{t('changes.none')}</AppText>}
      {groups.map(({ title, changes }, index) => (
        <View key={index} style={styles.group}>
          {title !== undefined && (
            <AppText role="heading" variant="label" color="secondaryText">
              {title}
            </AppText>
          )}
          <ChangeList changes={changes} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: GAP },
  group: { gap: 4 },
});
