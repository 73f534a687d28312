import { createLicenseList } from '../../scripts/licenses/licenseList';
import { findPackageDirectories } from '../../scripts/licenses/packageNotices';

test('finds each scoped, nested and plain package of a source map once', () => {
  const sources = [
    '/app/src/App.tsx',
    '/app/node_modules/zod/index.js',
    '/app/node_modules/zod/v4/core.js',
    '/app/node_modules/@noble/hashes/sha2.js',
    '/app/node_modules/react-native/node_modules/scheduler/index.js',
  ];

  expect(findPackageDirectories(sources)).toEqual([
    '/app/node_modules/zod',
    '/app/node_modules/@noble/hashes',
    '/app/node_modules/react-native/node_modules/scheduler',
  ]);
});

test('stores texts that differ only in their line wrapping once', () => {
  const licenseList = createLicenseList([
    { name: 'second', license: 'MIT', text: 'Title\r\n\r\nPermission is\r\ngranted.\r\n' },
    { name: 'first', license: 'MIT', text: 'Title\n\nPermission\n  is granted.' },
  ]);

  expect(licenseList).toEqual({
    components: [
      { name: 'first', license: 'MIT', textIndex: 0 },
      { name: 'second', license: 'MIT', textIndex: 0 },
    ],
    texts: ['Title\n\nPermission is granted.'],
  });
});

test('lists two copies of a package once', () => {
  const notice = { name: 'scheduler', license: 'MIT', text: 'Permission is granted.' };

  expect(createLicenseList([notice, notice]).components).toHaveLength(1);
});
