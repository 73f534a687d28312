import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import type { ErrorCode } from '@/domain/errorCode';
import { createStylesHook } from '@/theme/usePalette';

import { SeverityTag } from './SeverityTag';

interface ErrorCodeRowProps {
  errorCode: ErrorCode;
  /** The entry is open in the second pane. */
  isSelected: boolean;
  onOpen(code: string): void;
}

export function ErrorCodeRow({ errorCode, isSelected, onOpen }: ErrorCodeRowProps): ReactElement {
  const styles = useStyles();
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
        trailing={<SeverityTag severity={errorCode.severity} />}
        onPress={() => onOpen(errorCode.code)}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  selected: { backgroundColor: palette.track },
  code: { minWidth: 44 },
}));
