import { diffConfigurations, diffWifi } from '@/domain/configurationDiff';
import { AUDIT_DETAILS, PLANT_WIFI } from '@test/fixtures/audit';

const { previous, next } = AUDIT_DETAILS.restore;

test('a configuration does not differ from its copy', () => {
  expect(diffConfigurations(previous, JSON.parse(JSON.stringify(previous)))).toEqual({
    setupFields: [],
    wifiFields: [],
    isActiveSlotChanged: false,
    slotChanges: [],
  });
});

test('names the changed setup fields', () => {
  expect(diffConfigurations(previous, next).setupFields).toEqual(['buzzer']);
});

test('detects another active slot', () => {
  expect(diffConfigurations(previous, next).isActiveSlotChanged).toBe(true);
});

test('lists cleared, added and edited slots in slot order', () => {
  expect(diffConfigurations(previous, next).slotChanges).toMatchObject([
    { slot: 1, previous: { name: 'Latch M6' }, next: null },
    { slot: 2, previous: null, next: { name: 'Striker M8' } },
    { slot: 3, previous: { torqueTarget: 12 }, next: { torqueTarget: 13.5 } },
  ]);
});

test('new DHCP settings differ in no address field', () => {
  expect(diffWifi(null, PLANT_WIFI)).toEqual(['wifiSsid', 'wifiSecurity', 'ipMode']);
});
