import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastSyncText } from '@/components/account/useLastSyncText';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import type { ErrorCode } from '@/domain/errorCode';
import { useLanguage } from '@/hooks/useLanguage';
import { GAP, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { SeverityTag } from './SeverityTag';

interface ErrorCodeCardProps {
  errorCode: ErrorCode;
  /** Makes the card's heading a button. */
  onCollapse?(): void;
}

export function ErrorCodeCard({ errorCode, onCollapse }: ErrorCodeCardProps): ReactElement {
  const { t } = useTranslation('errorCodes');
  const styles = useStyles();
  const language = useLanguage();
  const lastSyncText = useLastSyncText();

  const heading = (
    <View style={styles.heading}>
      <View style={styles.line}>
        <AppText variant="figure">{errorCode.code}</AppText>
        <SeverityTag hasIcon severity={errorCode.severity} />
      </View>
      <AppText role="heading" variant="header">
        {errorCode.title}
      </AppText>
    </View>
  );

  return (
    <Card>
      {onCollapse ? (
        <Touchable aria-expanded onPress={onCollapse}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {errorCode.lang !== language && <Tag icon="translate" label={t('shownInEnglish')} />}
      <Paragraph label={t('cause')} text={errorCode.cause} />
      <View style={styles.remedy}>
        <Paragraph label={t('remedy')} text={errorCode.remedy} />
      </View>
      <View accessible style={styles.line}>
        <AppText variant="caption" color="secondaryText">
          {t('sourceVersion', { version: errorCode.sourceVersion })}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {lastSyncText}
        </AppText>
      </View>
    </Card>
  );
}

function Paragraph({ label, text }: { label: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.paragraph}>
      <AppText variant="tag" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="lead">{text}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  heading: { gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  paragraph: { gap: 2 },
  remedy: { padding: GAP, borderRadius: RADII.tile, backgroundColor: palette.field },
}));
