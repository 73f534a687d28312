import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import { createErrorCode } from '@test/fixtures/errorCodes';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  runExternalEvent,
} from '@test/support/app';
import { EMAIL, getMailedCode, startSignedInServices } from '@test/support/cloud';

let phone: FakePhone;

async function requestCode(email = EMAIL) {
  await fillField('Email address', email);
  await pressButton('Send code');
}

function enterCode(code = getMailedCode(phone)) {
  return fillField('Six-digit code', code);
}

function getWrongCode() {
  return getMailedCode(phone) === '000000' ? '000001' : '000000';
}

describe('signing in', () => {
  beforeEach(async () => {
    phone = await FakePhone.create();
    await renderApp(phone);
    await openTab('Settings');
    await pressButton('Sign in');
  });

  test('a code pasted with spaces signs in without another tap', async () => {
    await requestCode(' Technician@Example.com ');

    await enterCode([...getMailedCode(phone)].join(' '));

    expect(screen.getByText('technician@example.com')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
  });

  test('an invalid address is refused inline and not sent', async () => {
    await requestCode('technician@');

    expect(screen.getByText('Enter an address such as name@example.com.')).toBeVisible();
    expect(phone.cloud.requests).toEqual([]);
  });

  test('an incomplete code is refused inline', async () => {
    await requestCode();
    await enterCode('123');

    await pressButton('Sign in');

    expect(screen.getByText('Enter all six digits.')).toBeVisible();
  });

  test('a wrong code is refused inline', async () => {
    await requestCode();

    await enterCode(getWrongCode());

    expect(screen.getByText('That code is wrong or has expired')).toBeVisible();
  });

  test('a seventh digit does not hide the refusal of an unchanged code', async () => {
    await requestCode();
    await enterCode(getWrongCode());

    await enterCode(`${getWrongCode()}7`);

    expect(screen.getByText('That code is wrong or has expired')).toBeVisible();
  });

  test('a late refusal is shown beside the code that was sent', async () => {
    await requestCode();
    phone.cloud.latencyMs = 3000;
    await enterCode(getWrongCode());

    await enterCode();
    await advanceTime(3000);

    expect(screen.getByText('That code is wrong or has expired')).toBeVisible();
    expect(screen.getByDisplayValue(getWrongCode())).toBeVisible();
  });

  test('an expired code is refused inline', async () => {
    await requestCode();
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await enterCode();

    expect(screen.getByText('That code is wrong or has expired')).toBeVisible();
  });

  test('counts down before another code can be sent', async () => {
    await requestCode();

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Send a new code in 20 s' })).toBeDisabled();
  });

  test('sends another code after the countdown', async () => {
    await requestCode();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(phone.cloud.server.mailbox).toHaveLength(2);
  });

  test('the code step is still open after going back and returning', async () => {
    await requestCode();

    await pressButton('Back');
    await pressButton('Sign in');

    expect(screen.getByText('We sent a code to technician@example.com.')).toBeVisible();
  });

  test('"Change the address" returns to the typed address', async () => {
    await requestCode('tecnician@example.com');

    await pressButton('Change the address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('tecnician@example.com');
  });

  test('a rate limit says when to try again', async () => {
    phone.cloud.setFault('rateLimited');

    await requestCode();

    expect(screen.getByText('Wait until 14:34, then try again.')).toBeVisible();
  });

  test('a slow server leaves the user signed out and offers "Try again" after 10 s', async () => {
    await requestCode();
    phone.cloud.setFault('slow');
    await enterCode();

    await advanceTime(9000);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(phone.secrets.size).toBe(0);
  });

  test('says that there is no network before anything is typed', async () => {
    await runExternalEvent(() => phone.setOnline(false));

    expect(screen.getByText('No network')).toBeVisible();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    ({ phone } = await startSignedInServices());
    await renderApp(phone);
    await openTab('Settings');
  });

  test('a change notice shows "Updates available" until the next sync', async () => {
    await runExternalEvent(() => phone.cloud.server.publishErrorCodes([createErrorCode()]));
    expect(screen.getByText('Updates available')).toBeVisible();

    await pressButton('Sync now');

    expect(screen.queryByText('Updates available')).toBeNull();
  });

  test('a failed sync shows its cause and the earlier sync date', async () => {
    await pressButton('Sync now');
    jest.setSystemTime(Date.UTC(2027, 0, 12));
    phone.cloud.setFault('serverError');

    await pressButton('Sync now');

    expect(screen.getByText('The server has a problem')).toBeVisible();
    expect(screen.getByText('Last synced 9 Jan 2027, 14:32')).toBeVisible();
  });

  test('an offline sync shows "No network" until the network returns', async () => {
    phone.setOnline(false);
    await pressButton('Sync now');
    expect(screen.getByText('No network')).toBeVisible();

    await runExternalEvent(() => phone.setOnline(true));

    expect(screen.queryByText('No network')).toBeNull();
  });

  test('a 401 asks to sign in again, with the address filled in', async () => {
    phone.cloud.server.accessTokens.clear();
    await pressButton('Sync now');

    await pressButton('Sign in again');
    await pressButton('Send code');
    await enterCode();

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
  });

  test('signing out returns to Settings, also offline', async () => {
    phone.setOnline(false);
    await pressButton(/technician@example.com/);

    await pressButton(/^Sign out/);
    await pressButton('Sign out');

    expect(screen.getByText('Get new error codes and firmware')).toBeVisible();
  });
});
