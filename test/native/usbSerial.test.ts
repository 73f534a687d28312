import { createUsbSerial } from '@/platform/native/usbSerial';
import type { UsbSerial } from '@/platform/usbSerial';

const DEVICE_NAME = '/dev/bus/usb/001/002';

function createFakeEvent<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  function addListener(listener: (payload: Payload) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  /** As in React Native, the recipients are fixed when the event is queued, not when it is delivered. */
  function queueEvent(payload: Payload) {
    const recipients = [...listeners];
    return () => recipients.forEach(listener => listener(payload));
  }
  const emitEvent = (payload: Payload) => queueEvent(payload)();
  return Object.assign(jest.fn().mockImplementation(addListener), {
    listeners,
    queueEvent,
    emitEvent,
  });
}

function createFakeModule() {
  return {
    isUsbHostSupported: () => true,
    listDevices: jest.fn(),
    requestPermission: jest.fn(),
    openPort: jest.fn(),
    writeBytes: jest.fn(),
    closePort: jest.fn(),
    onData: createFakeEvent<{ connectionId: number; base64: string }>(),
    onPortClosed: createFakeEvent<{ connectionId: number }>(),
    onDevicesChanged: createFakeEvent<void>(),
  };
}

function setUpUsbSerial() {
  const nativeModule = createFakeModule();
  const usbSerial = createUsbSerial(nativeModule) as UsbSerial;
  const listener = { onData: jest.fn(), onClose: jest.fn() };
  const openPort = () => usbSerial.openPort(DEVICE_NAME, listener);
  const countSubscriptions = () =>
    nativeModule.onData.listeners.size + nativeModule.onPortClosed.listeners.size;
  return { nativeModule, usbSerial, listener, openPort, countSubscriptions };
}

test('is null without the native module', () => {
  expect(createUsbSerial(null)).toBeNull();
});

test('is null without USB host support', () => {
  expect(createUsbSerial({ ...createFakeModule(), isUsbHostSupported: () => false })).toBeNull();
});

test('opens the port at 3,000,000 baud', async () => {
  const { nativeModule, openPort } = setUpUsbSerial();

  await openPort();

  expect(nativeModule.openPort).toHaveBeenCalledWith('/dev/bus/usb/001/002', 1, 3_000_000);
});

test('writes the bytes of a subarray as base64', async () => {
  const { nativeModule, openPort } = setUpUsbSerial();
  const port = await openPort();

  await port.write(Uint8Array.of(9, 0xc0, 0x00, 0xff, 9).subarray(1, 4));

  expect(nativeModule.writeBytes).toHaveBeenCalledWith(1, 'wAD/');
});

test('delivers bytes that arrive while the port is opening', async () => {
  const { nativeModule, listener, openPort } = setUpUsbSerial();
  nativeModule.openPort.mockImplementation(() =>
    nativeModule.onData.emitEvent({ connectionId: 1, base64: 'wAD/' }),
  );

  await openPort();

  expect([...listener.onData.mock.lastCall[0]]).toEqual([0xc0, 0x00, 0xff]);
});

test("ignores an earlier connection's late events", async () => {
  const { nativeModule, listener, openPort } = setUpUsbSerial();
  await (await openPort()).close();
  await openPort();

  nativeModule.onData.emitEvent({ connectionId: 1, base64: 'wAD/' });
  nativeModule.onPortClosed.emitEvent({ connectionId: 1 });

  expect(listener.onData).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('reports a lost connection', async () => {
  const { nativeModule, listener, openPort } = setUpUsbSerial();
  await openPort();

  nativeModule.onPortClosed.emitEvent({ connectionId: 1 });

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('does not report a loss that was queued before close()', async () => {
  const { nativeModule, listener, openPort } = setUpUsbSerial();
  const port = await openPort();
  const deliverEvent = nativeModule.onPortClosed.queueEvent({ connectionId: 1 });

  await port.close();
  deliverEvent();

  expect(listener.onClose).not.toHaveBeenCalled();
});

test('close() releases the native port and the subscriptions', async () => {
  const { nativeModule, openPort, countSubscriptions } = setUpUsbSerial();
  const port = await openPort();

  await port.close();

  expect(nativeModule.closePort).toHaveBeenCalledWith(1);
  expect(countSubscriptions()).toBe(0);
});

test('a lost connection leaves no subscription', async () => {
  const { nativeModule, openPort, countSubscriptions } = setUpUsbSerial();
  await openPort();

  nativeModule.onPortClosed.emitEvent({ connectionId: 1 });

  expect(countSubscriptions()).toBe(0);
});

test('a failed open leaves no subscription', async () => {
  const { nativeModule, openPort, countSubscriptions } = setUpUsbSerial();
  nativeModule.openPort.mockRejectedValue(new Error('Could not claim control interface'));

  await expect(openPort()).rejects.toThrow('Could not claim control interface');

  expect(countSubscriptions()).toBe(0);
});

test('reports device changes until unsubscribed', () => {
  const { nativeModule, usbSerial } = setUpUsbSerial();
  const listener = jest.fn();
  const unsubscribe = usbSerial.onDevicesChanged(listener);

  nativeModule.onDevicesChanged.emitEvent();
  unsubscribe();
  nativeModule.onDevicesChanged.emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});
