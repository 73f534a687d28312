import { parse, type PlistObject } from 'plist';

import { listProjectFiles, readProjectFile } from './projectFiles';

const infoPlist = parse(readProjectFile('ios/Snugpoint/Info.plist')) as PlistObject;
const xcodeProject = readProjectFile('ios/Snugpoint.xcodeproj/project.pbxproj');

test('allows no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('opens JSON and zip files', () => {
  expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
    { LSItemContentTypes: ['public.json'] },
    { LSItemContentTypes: ['public.zip-archive'] },
  ]);
});

test("receives a copy of an opened file, so that claiming it cannot move the user's original", () => {
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('forwards an opened URL to Linking', () => {
  expect(readProjectFile('ios/Snugpoint/SceneDelegate.swift')).toMatch(
    /openURLContexts.*RCTLinkingManager\.application\(/s,
  );
});

test('rotates on a phone', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
    'UIInterfaceOrientationPortrait',
  ]);
});

test.each(listProjectFiles('src/assets/fonts', '.ttf'))('bundles and registers %s', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  expect(infoPlist.UIAppFonts).toContain(fileName);
});

test('registers the icon font, which its pod bundles', () => {
  expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
});

test('bundles the privacy manifest', () => {
  expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
});
