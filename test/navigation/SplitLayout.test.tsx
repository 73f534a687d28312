import {
  NavigationContainer,
  type NavigationProp,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createStackProps } from '@/navigation/stackProps';
import { createWindowMetrics, fillField, pressButton, runExternalEvent } from '@test/support/app';
import { LANDSCAPE_WINDOW, pressHardwareBack } from '@test/support/device';

type ParamList = { List: undefined; Detail: { id: string } };

const Stack = createNativeStackNavigator<ParamList>();
const confirmLeaving = jest.fn();

function ListPane() {
  const navigation = useNavigation<NavigationProp<ParamList>>();
  return ['A', 'B'].map(id => (
    <Button key={id} title={id} onPress={() => navigation.navigate('Detail', { id })} />
  ));
}

/** Guards its route while its field has text. */
function DetailScreen({ navigation, route }: NativeStackScreenProps<ParamList, 'Detail'>) {
  const [text, setText] = useState('');
  usePreventRemove(text !== '', ({ data }) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );
  return <TextInput aria-label={`Detail ${route.params.id}`} value={text} onChangeText={setText} />;
}

beforeEach(async () => {
  confirmLeaving.mockReset();
  render(
    <SafeAreaProvider initialMetrics={createWindowMetrics(LANDSCAPE_WINDOW)}>
      <NavigationContainer>
        <Stack.Navigator {...createStackProps({ List: <ListPane /> })}>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Detail" component={DetailScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>,
  );
  await pressButton('A');
});

test('the list replaces the detail, so Back does not return to the earlier one', async () => {
  await pressButton('B');
  await pressHardwareBack();

  expect(screen.queryByLabelText(/^Detail/)).toBeNull();
});

test('a guarded detail stays open when the list opens another', async () => {
  await fillField('Detail A', 'unsaved');

  await pressButton('B');

  expect(screen.getByLabelText('Detail A')).toHaveDisplayValue('unsaved');
});

test('the other detail opens once the guard allows it', async () => {
  await fillField('Detail A', 'unsaved');
  await pressButton('B');
  const [leaveScreen] = confirmLeaving.mock.lastCall;

  await runExternalEvent(leaveScreen);

  expect(screen.getByLabelText('Detail B')).toBeOnTheScreen();
});

test('selecting the open detail again does not try to leave it', async () => {
  await fillField('Detail A', 'unsaved');

  await pressButton('A');

  expect(confirmLeaving).not.toHaveBeenCalled();
});
