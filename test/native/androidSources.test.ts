// These mistakes compile, and show only on some Android versions or with some tools.
import { listProjectFiles, readProjectFile } from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/snugpoint';

function readKotlin(relativePath: string) {
  return readProjectFile(`${KOTLIN_DIRECTORY}/${relativePath}`);
}

describe('USB permission', () => {
  const source = readKotlin('usb/UsbPermissionRequester.kt');

  test('the result intent is mutable, or a grant would read as a denial', () => {
    expect(source.match(/PendingIntent\.FLAG_\w+/g)).toEqual(['PendingIntent.FLAG_MUTABLE']);
  });

  test('the result intent names the package, as Android 14 requires', () => {
    expect(source).toContain('.setPackage(context.packageName)');
  });

  test('other apps cannot reach the result receiver', () => {
    expect(source).toMatch(/ContextCompat\.registerReceiver\([^)]*RECEIVER_NOT_EXPORTED\)/);
  });
});

test('the attach and detach receiver is exported', () => {
  expect(readKotlin('usb/UsbDeviceMonitor.kt')).toMatch(
    /ContextCompat\.registerReceiver\([^)]*RECEIVER_EXPORTED\)/,
  );
});

describe('serial connection', () => {
  const source = readKotlin('usb/SerialConnection.kt');

  test.each(['DTR', 'RTS'])('sets %s, without which some firmware sends nothing', line => {
    expect(source).toContain(`port.set${line}(true)`);
  });

  test('removes its listener before closing, so that a close is not a read error', () => {
    expect(source).toMatch(/setListener\(null\).*\.stop\(\).*port\.close\(\)/s);
  });
});

describe.each(listProjectFiles(`${KOTLIN_DIRECTORY}/usb`, '.kt'))('%s', fileName => {
  const source = readKotlin(`usb/${fileName}`);

  test('does not read the USB serial number, which throws before permission', () => {
    expect(source).not.toMatch(/getSerial|\.serial(Number)?\b/);
  });

  test('logs nothing, because a payload can hold a Wi-Fi passphrase', () => {
    expect(source).not.toMatch(/Log\.|print(ln)?\(|DEBUG = true/);
  });
});

test('the activity starts the component that index.js registers', () => {
  const { name } = JSON.parse(readProjectFile('app.json'));

  expect(readKotlin('MainActivity.kt')).toContain(`getMainComponentName(): String = "${name}"`);
});

test('a release build is not signed with the debug key', () => {
  expect(readProjectFile('android/app/build.gradle')).toMatch(
    /release \{\s+signingConfig = signingConfigs\.release\s/,
  );
});
