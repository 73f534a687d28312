import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/SectionHeader';
import { countNokResults, type Result } from '@/domain/result';
import type { ToolNavigation } from '@/navigation/routes';

interface LiveListHeaderProps {
  toolSerial: string;
  results: Result[];
}

export function LiveListHeader({ toolSerial, results }: LiveListHeaderProps): ReactElement {
  const { t } = useTranslation('results');
  const nokCount = countNokResults(results);

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <SectionHeader title={t('live.listTitle', { count: results.length })} />
        <AppText variant="caption" color="secondaryText">
          {t('live.counts', { okCount: results.length - nokCount, nokCount })}
        </AppText>
      </View>
      <HistoryButton toolSerial={toolSerial} />
    </View>
  );
}

const HistoryButton = memo(function HistoryButton({
  toolSerial,
}: Pick<LiveListHeaderProps, 'toolSerial'>): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<ToolNavigation>();
  return (
    <Button
      variant="text"
      icon="history"
      label={t('history.title')}
      onPress={() => navigation.navigate('ResultHistory', { toolSerial })}
    />
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginVertical: -6 },
  texts: { flexGrow: 1, flexBasis: '45%' },
});
