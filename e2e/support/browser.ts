import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
export const TABLET_VIEWPORT = { width: 1200, height: 800 };

/** The Chromium on PATH, or the browser that CHROMIUM_PATH names. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu'],
};
