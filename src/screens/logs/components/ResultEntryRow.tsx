import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { ResultStatusTag } from '@/components/result/ResultStatusTag';
import { ResultSummary } from '@/components/result/ResultSummary';
import type { ResultLogEntry } from '@/domain/logs/logEntry';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootNavigation } from '@/navigation/routes';

/** A rundown that has an error code opens that code. */
export function ResultEntryRow({ entry }: { entry: ResultLogEntry }): ReactElement {
  const { t } = useTranslation(['logs', 'results']);
  const { formatTimeWithSeconds } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const { status, errorCode: code } = entry;
  const summary = (
    <ResultSummary
      result={entry}
      time={formatTimeWithSeconds(entry.at)}
      statusTag={
        status ? <ResultStatusTag status={status} /> : <Tag label={t('viewer.unknownStatus')} />
      }
    >
      {code !== null && (
        <AppText variant="bodyStrong" style={styles.link}>
          {t('results:detail.errorCode', { code })}
        </AppText>
      )}
    </ResultSummary>
  );
  return code === null ? (
    <View accessible>{summary}</View>
  ) : (
    <Touchable onPress={() => navigation.navigate('ErrorCodeDetail', { code })}>
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: 2, textDecorationLine: 'underline' },
});
