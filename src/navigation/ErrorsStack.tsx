import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { ErrorCodePane } from '@/screens/errorCodes/ErrorCodePane';
import { ErrorSearchProvider } from '@/screens/errorCodes/ErrorSearchProvider';
import { ErrorsScreen } from '@/screens/errorCodes/ErrorsScreen';

import type { ErrorsStackParamList } from './routes';
import { createStackProps } from './stackProps';

const Stack = createNativeStackNavigator<ErrorsStackParamList>();

const LIST_PANES = { Errors: <ErrorsScreen /> };

export function ErrorsStack(): ReactElement {
  return (
    <ErrorSearchProvider>
      <Stack.Navigator {...createStackProps(LIST_PANES)}>
        <Stack.Screen name="Errors" component={ErrorsRoute} />
      </Stack.Navigator>
    </ErrorSearchProvider>
  );
}

function ErrorsRoute(): ReactElement {
  return useIsWideLayout() ? <ErrorCodePane /> : <ErrorsScreen />;
}
