import { type Document, DOMParser, type Element } from '@xmldom/xmldom';

import { readProjectFile } from './projectFiles';

function parseXml(relativePath: string) {
  const source = readProjectFile(`android/app/src/main/${relativePath}`);
  return new DOMParser().parseFromString(source, 'text/xml');
}

/** Returns the attributes, without namespace prefixes, of each `tagName` element below `parent`. */
function findElements(parent: Document | Element, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({ localName, value }) => [localName, value]),
    ),
  );
}

const manifest = parseXml('AndroidManifest.xml');
const [application] = findElements(manifest, 'application');
const [activity] = findElements(manifest, 'activity');

function findInIntentFilter(action: string, tagName: string) {
  return Array.from(manifest.getElementsByTagName('intent-filter'))
    .filter(filter => findElements(filter, 'action')[0].name === `android.intent.action.${action}`)
    .flatMap(filter => findElements(filter, tagName));
}

test('requests only network and vibration permissions', () => {
  const permissions = findElements(manifest, 'uses-permission');

  expect(permissions.filter(({ node }) => node !== 'remove')).toEqual([
    { name: 'android.permission.ACCESS_NETWORK_STATE' },
    { name: 'android.permission.INTERNET' },
    { name: 'android.permission.VIBRATE' },
  ]);
});

test('installs on a phone without USB host support', () => {
  expect(findElements(manifest, 'uses-feature')).toEqual([
    { name: 'android.hardware.usb.host', required: 'false' },
  ]);
});

test('is offered for an attached device that matches the filter', () => {
  const name = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

  expect(findElements(manifest, 'action')).toContainEqual({ name });
  expect(findElements(manifest, 'meta-data')).toEqual([{ name, resource: '@xml/device_filter' }]);
});

test('the device filter matches CDC-ACM by class', () => {
  const devices = findElements(parseXml('res/xml/device_filter.xml'), 'usb-device');

  expect(devices).toContainEqual({ class: '2', subclass: '2' });
});

describe.each(['VIEW', 'SEND'])('the %s filter', action => {
  test('accepts implicit intents', () => {
    expect(findInIntentFilter(action, 'category')).toEqual([
      { name: 'android.intent.category.DEFAULT' },
    ]);
  });

  test.each(['application/json', 'application/zip', 'application/octet-stream'])(
    'accepts %s',
    mimeType => {
      expect(findInIntentFilter(action, 'data')).toContainEqual({ mimeType });
    },
  );
});

test('the SEND filter has no scheme, because such an intent has no data URI', () => {
  expect(findInIntentFilter('SEND', 'data').filter(({ scheme }) => scheme)).toEqual([]);
});

test('an attach or an opened file reuses the running activity', () => {
  expect(activity.launchMode).toBe('singleTask');
});

test('rotates without recreating the activity', () => {
  expect(activity.screenOrientation).toBeUndefined();
  expect(activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
});

test('leaves cleartext traffic to the Gradle plugin, which forbids it in release', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('opts out of backup and device transfer', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});
