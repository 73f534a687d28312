import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { createWindowMetrics, pressButton } from '@test/support/app';

test('Retry mounts the children again after a rendering error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('Rendering failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <SafeAreaProvider initialMetrics={createWindowMetrics()}>
      <LocaleProvider locale={{ language: 'en', languageTag: 'en' }}>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </LocaleProvider>
    </SafeAreaProvider>,
  );

  isBroken = false;
  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeVisible();
});
