import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { type Change, ChangeList } from '@/components/common/ChangeList';
import { GAP } from '@/theme/metrics';

/** 32 changed multi-step Psets have over a thousand rows, too many to mount at once. */
const GROUPS_PER_PAGE = 10;

export interface ChangeGroup {
  title?: string;
  changes: Change[];
}

/** Lists of old and new values, each below its title. Place it on a surface. */
export function ChangeGroups({ groups }: { groups: ChangeGroup[] }): ReactElement {
  const { t } = useTranslation('setup');
  const [visibleCount, setVisibleCount] = useState(GROUPS_PER_PAGE);
  return (
    <View style={styles.groups}>
      {groups.length === 0 && <AppText color="secondaryText">{t('changes.none')}</AppText>}
      {groups.slice(0, visibleCount).map(({ title, changes }, index) => (
        <View key={index} style={styles.group}>
          {title !== undefined && (
            <AppText role="heading" variant="label" color="secondaryText">
              {title}
            </AppText>
          )}
          <ChangeList changes={changes} />
        </View>
      ))}
      {groups.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('changes.showMore', { remaining: groups.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + GROUPS_PER_PAGE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: GAP },
  group: { gap: 4 },
});
