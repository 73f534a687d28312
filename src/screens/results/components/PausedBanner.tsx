import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/screenContentStyle';
import type { ResultKey } from '@/domain/result';
import { countRundownsSince } from '@/domain/results/liveResults';
import { useLiveResultsStore } from '@/stores/useLiveResultsStore';

/** Stays above the list, so that scrolling cannot hide that the view is paused. */
export function PausedBanner({ shownKey }: { shownKey: ResultKey }): ReactElement {
  const { t } = useTranslation('results');
  const count = useLiveResultsStore(state =>
    countRundownsSince(shownKey, state.results[0] ?? shownKey),
  );
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="pause-circle"
        title={t('live.paused.title')}
        message={count > 0 ? t('live.paused.hiddenCount', { count }) : t('live.paused.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...SCREEN_CONTENT_STYLE, flexGrow: 0, paddingBottom: 7 },
});
