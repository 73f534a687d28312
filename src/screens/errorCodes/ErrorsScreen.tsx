import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/common/Chip';
import { HelpButton } from '@/components/common/HelpButton';
import { SearchField } from '@/components/form/SearchField';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/screenContentStyle';
import { SEVERITIES } from '@/domain/errorCode';
import { GAP } from '@/theme/metrics';

import { MatchList } from './components/MatchList';
import { useErrorSearch } from './ErrorSearchProvider';

export function ErrorsScreen(): ReactElement {
  const { t } = useTranslation('errorCodes');
  const { filter, updateFilter } = useErrorSearch();
  return (
    <Screen header={<PageHeader title={t('title')} action={<HelpButton topic="errorCodes" />} />}>
      <View style={styles.filters}>
        <SearchField
          placeholder={t('search')}
          value={filter.query}
          onChangeText={query => updateFilter({ query })}
        />
        <ChipRow>
          {[null, ...SEVERITIES].map(severity => (
            <Chip
              key={severity}
              label={t(`severity.${severity ?? 'all'}`)}
              isSelected={severity === filter.severity}
              onPress={() => updateFilter({ severity })}
            />
          ))}
        </ChipRow>
      </View>
      <MatchList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { ...SCREEN_CONTENT_STYLE, flexGrow: 0, gap: GAP, paddingBottom: 7 },
});
