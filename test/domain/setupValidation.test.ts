import { validateSetup, validateWifiInput } from '@/domain/setupValidation';
import { parseWifiSettings, type WifiInput } from '@/domain/wifiInput';
import { DOOR_LINE_SETUP } from '@test/fixtures/audit';

const STATIC_INPUT: WifiInput = {
  wifiSsid: 'Plant-Assembly',
  wifiSecurity: 'wpa2',
  password: 'eight ch',
  ipMode: 'static',
  ipAddress: '192.168.1.20',
  subnetMask: '255.255.255.0',
  gateway: '192.168.1.1',
};

test.each([
  ['an empty tool name', ''],
  ['a tool name of 32 characters between spaces', ` ${'a'.repeat(32)} `],
  ['a tool name of 32 emoji', '🔧'.repeat(32)],
])('accepts %s', (_name, toolName) => {
  expect(validateSetup({ ...DOOR_LINE_SETUP, toolName })).toEqual({});
});

test('rejects a tool name of 33 characters', () => {
  expect(validateSetup({ ...DOOR_LINE_SETUP, toolName: 'a'.repeat(33) })).toEqual({
    toolName: 'tool_name_too_long',
  });
});

test.each<[string, Partial<WifiInput>]>([
  ['an SSID of one space', { wifiSsid: ' ' }],
  ['an SSID of 32 bytes', { wifiSsid: 'ü'.repeat(16) }],
  ['a password of 63 characters', { password: 'a'.repeat(63) }],
  ['a password whose outer spaces make it 8 characters', { password: ' abcdef ' }],
  ['no password for an open network', { wifiSecurity: 'open', password: '' }],
  ['invalid addresses under DHCP', { ipMode: 'dhcp', ipAddress: 'x', subnetMask: '', gateway: '' }],
  [
    'an address ending in 255 in a /23',
    { ipAddress: '192.168.0.255', subnetMask: '255.255.254.0' },
  ],
  ['a /30 subnet', { ipAddress: '192.168.1.2', subnetMask: '255.255.255.252' }],
  ['a /1 subnet', { subnetMask: '128.0.0.0' }],
])('accepts %s', (_name, fields) => {
  expect(validateWifiInput({ ...STATIC_INPUT, ...fields })).toEqual({});
});

test.each([
  ['wifiSsid', '', 'ssid_empty'],
  ['wifiSsid', '装配车间三号线无线网络', 'ssid_too_long'],
  ['password', '', 'password_empty'],
  ['password', '1234567', 'password_length'],
  ['password', 'a'.repeat(64), 'password_length'],
  ['ipAddress', '', 'address_invalid'],
  ['ipAddress', '192.168.1', 'address_invalid'],
  ['ipAddress', '192.168.1.256', 'address_invalid'],
  ['ipAddress', '192.168.1.20.5', 'address_invalid'],
  ['ipAddress', '192.168.1.20/24', 'address_invalid'],
  ['ipAddress', '192.168.1.2 0', 'address_invalid'],
  ['ipAddress', '192.168.1.0', 'address_is_network'],
  ['ipAddress', '192.168.1.255', 'address_is_broadcast'],
  ['subnetMask', '255.0.255.0', 'mask_invalid'],
  ['subnetMask', '255.255.255.1', 'mask_invalid'],
  ['subnetMask', '0.0.0.255', 'mask_invalid'],
  ['subnetMask', '0.0.0.0', 'mask_invalid'],
  ['subnetMask', '255.255.255.254', 'mask_invalid'],
  ['gateway', '0.0.0.0', 'address_reserved'],
  ['gateway', '127.0.0.1', 'address_reserved'],
  ['gateway', '224.0.0.1', 'address_reserved'],
  ['gateway', '192.168.2.1', 'gateway_outside_subnet'],
  ['gateway', '192.168.1.20', 'gateway_equals_address'],
  ['gateway', '192.168.1.255', 'address_is_broadcast'],
])('rejects %s "%s" as %s', (field, text, errorCode) => {
  expect(validateWifiInput({ ...STATIC_INPUT, [field]: text })).toEqual({ [field]: errorCode });
});

test.each([
  '192,168,1,20',
  '１９２．１６８．１．２０',
  '192。168。1。20',
  ' 192.168.1.20 ',
  '192.168.001.020',
])('reads "%s" as 192.168.1.20', ipAddress => {
  expect(parseWifiSettings({ ...STATIC_INPUT, ipAddress }).ipAddress).toBe('192.168.1.20');
});

test('keeps the spaces around an SSID', () => {
  expect(parseWifiSettings({ ...STATIC_INPUT, wifiSsid: ' Hall 2 ' }).wifiSsid).toBe(' Hall 2 ');
});

test('DHCP settings hold neither the typed addresses nor the password', () => {
  expect(parseWifiSettings({ ...STATIC_INPUT, ipMode: 'dhcp' })).toEqual({
    wifiSsid: 'Plant-Assembly',
    wifiSecurity: 'wpa2',
    ipMode: 'dhcp',
    ipAddress: null,
    subnetMask: null,
    gateway: null,
  });
});
