import { expect } from '@playwright/test';

import { signInWithStubs } from '../support/account';
import { test } from '../support/PreviewApp';

// Engine.IO and Socket.IO packets.
const OPEN = '0{"sid":"a","upgrades":[],"pingInterval":600000,"pingTimeout":600000}';
const REFUSE = '44{"message":"service_unavailable"}';
const ACCEPT = '40{"sid":"b"}';
const CHANGE_NOTICE = '42["catalogue_changed"]';

test('the socket connects again after the server refused it during an outage', async ({
  app,
  page,
}) => {
  let connectionCount = 0;
  await page.clock.install();
  await page.routeWebSocket(/socket\.io/, socket => {
    const replies = ++connectionCount === 1 ? [REFUSE] : [ACCEPT, CHANGE_NOTICE];
    socket.onMessage(() => replies.forEach(reply => socket.send(reply)));
    socket.send(OPEN);
  });
  await signInWithStubs(app);

  await expect(async () => {
    await page.clock.fastForward(60_000);
    expect(connectionCount).toBe(2);
  }).toPass();

  await app.waitForText('Updates available');
});
