// Renders the whole app, and drives it as a user would.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Platform } from '@/platform/platform';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';

type Name = string | RegExp;

const PHONE_WINDOW = { width: 390, height: 844 };

/** Long enough for queries and sheet animations to finish. */
const SETTLE_DURATION_MS = 50;

export function createWindowMetrics(windowSize = PHONE_WINDOW) {
  return {
    insets: { top: 24, bottom: 16, left: 0, right: 0 },
    frame: { x: 0, y: 0, ...windowSize },
  };
}

export async function mountApp(platform: Platform, windowSize = PHONE_WINDOW) {
  render(
    <SafeAreaProvider initialMetrics={createWindowMetrics(windowSize)}>
      <App platform={platform} />
    </SafeAreaProvider>,
  );
  await settleScreen();
}

export async function renderApp(phone: FakePhone, windowSize = PHONE_WINDOW) {
  await mountApp(await phone.startAppProcess(), windowSize);
}

/** Stops on Tool Home. */
export async function renderConnectedApp(tool = new SimulatedTool()) {
  const phone = await FakePhone.create();
  phone.usb.attachTool(tool, { hasPermission: true });
  await renderApp(phone);
  await pressButton('Connect');
  return { phone, tool };
}

export async function restartApp(phone: FakePhone) {
  screen.unmount();
  await renderApp(phone);
}

/** Advances the fake clock, and renders whatever happens meanwhile. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs something that happens outside the app, such as a rundown or an unplug. */
export async function runExternalEvent(triggerEvent: () => unknown) {
  await act(async () => void triggerEvent());
  await settleScreen();
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleScreen();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectRadio(name: Name) {
  return pressControl('radio', name);
}

export function openTab(name: Name) {
  return pressControl('tab', name);
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleScreen();
}

/** React renders when `act` ends, so the queries of a newly mounted screen need a second round. */
async function settleScreen() {
  await advanceTime(SETTLE_DURATION_MS);
  await advanceTime(SETTLE_DURATION_MS);
}
