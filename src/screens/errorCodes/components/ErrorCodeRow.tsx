import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import type { ErrorCode } from '@/domain/errorCode';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { createStylesHook } from '@/theme/usePalette';

import { SeverityTag } from './SeverityTag';

interface ErrorCodeRowProps {
  errorCode: ErrorCode;
  /** The entry is open in the second pane. */
  isSelected: boolean;
  onOpen(code: string): void;
}

export const ErrorCodeRow = memo(function ErrorCodeRow({
  errorCode,
  isSelected,
  onOpen,
}: ErrorCodeRowProps): ReactElement {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const severityTag = <SeverityTag severity={errorCode.severity} />;
  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        aria-expanded={isSelected}
        title={errorCode.title}
        leading={
          <AppText variant="badge" style={styles.code}>
            {errorCode.code}
          </AppText>
        }
        trailing={!isNarrowLayout && severityTag}
        onPress={() => onOpen(errorCode.code)}
      >
        {isNarrowLayout && severityTag}
      </ListRow>
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  selected: { backgroundColor: palette.track },
  code: { minWidth: 44 },
}));
