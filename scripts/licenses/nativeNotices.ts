import { readFileSync } from 'node:fs';

import { createStandardNotice, type LicenseNotice } from './licenseNotice';

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** Fonts and libraries that Gradle and CocoaPods add to the app. No source map lists them. */
export const NATIVE_NOTICES: LicenseNotice[] = [
  createStandardNotice(
    'usb-serial-for-android',
    'MIT',
    'Copyright (c) 2011-2013 Google Inc.\nCopyright (c) 2013 Mike Wakerly',
  ),
  createStandardNotice('zip4j', 'Apache-2.0'),
  createStandardNotice('SSZipArchive', 'MIT', 'Copyright (c) 2010-2015, ZipArchive'),
  {
    name: 'SQLite',
    license: 'Public domain',
    text: 'The author disclaims copyright to this source code.',
  },

  // Dependencies of React Native and its native modules.
  createStandardNotice('AndroidX', 'Apache-2.0'),
  createStandardNotice('Material Components for Android', 'Apache-2.0'),
  createStandardNotice('Kotlin', 'Apache-2.0'),
  createStandardNotice('OkHttp', 'Apache-2.0'),
  createStandardNotice('Okio', 'Apache-2.0'),
  createStandardNotice('SoLoader', 'Apache-2.0'),
  createStandardNotice('fbjni', 'Apache-2.0'),
  createStandardNotice('Folly', 'Apache-2.0'),
  createStandardNotice('fast_float', 'Apache-2.0'),
  createStandardNotice('Hermes', 'MIT', META_COPYRIGHT),
  createStandardNotice('Fresco', 'MIT', META_COPYRIGHT),
  createStandardNotice(
    'fmt',
    'MIT',
    'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  ),
  createStandardNotice('glog', 'BSD-3-Clause', 'Copyright (c) 2008, Google Inc.'),
  createStandardNotice(
    'double-conversion',
    'BSD-3-Clause',
    'Copyright 2006-2011, the V8 project authors.',
  ),

  createStandardNotice('Material Design Icons', 'Apache-2.0'),
  readFontNotice('Noto Sans', 'NotoSans-OFL.txt'),
  readFontNotice('Oxanium', 'Oxanium-OFL.txt'),
];

function readFontNotice(name: string, fileName: string): LicenseNotice {
  return { name, license: 'OFL-1.1', text: readFileSync(`src/assets/fonts/${fileName}`, 'utf8') };
}
