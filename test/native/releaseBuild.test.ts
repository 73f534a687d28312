import configureBabel from '../../babel.config';
import { findDevelopmentSources } from '../../scripts/bundleSources';
import { findSpecMismatches } from '../../scripts/moduleSignatures';
import { readProjectFile } from './projectFiles';

describe('server address', () => {
  function configureBuild(environment: string, serverUrl: string | undefined) {
    jest.replaceProperty(process, 'env', { ...process.env, SNUGPOINT_SERVER_URL: serverUrl });
    return configureBabel({ env: (name: string) => name === environment });
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    undefined,
    '',
    'http://plant.example',
    'plant.example',
    'https://',
    'https://plant.example:port',
    'https://plant.example?site=2',
  ])('a release build rejects %p', serverUrl => {
    expect(() => configureBuild('production', serverUrl)).toThrow(
      'needs SNUGPOINT_SERVER_URL set to an HTTPS address',
    );
  });

  test('a release build accepts an HTTPS address with a port and a path', () => {
    expect(() => configureBuild('production', 'https://plant.example:8443/api/')).not.toThrow();
  });

  test('a debug build needs none', () => {
    expect(() => configureBuild('development', undefined)).not.toThrow();
  });
});

test('both native projects have the version of package.json', () => {
  const { version } = JSON.parse(readProjectFile('package.json'));
  const xcodeProject = readProjectFile('ios/Snugpoint.xcodeproj/project.pbxproj');

  expect(readProjectFile('android/app/build.gradle')).toContain(`versionName = "${version}"`);
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

test("finds only the project's own dev/ and test/ among a bundle's sources", () => {
  const sources = [
    '__prelude__',
    '/home/dev/app/src/App.tsx',
    '/home/dev/app/node_modules/library/test/index.js',
    '/home/dev/app/dev/simulator/tool.ts',
    '/home/dev/app/test/support/setup.ts',
  ];

  expect(findDevelopmentSources(sources, '/home/dev/app')).toEqual([
    'dev/simulator/tool.ts',
    'test/support/setup.ts',
  ]);
});

describe('comparing a Kotlin module with its generated spec', () => {
  const JAVA_SPEC = `
    protected final void emitOnData(ReadableMap value) {}
    public abstract boolean isSupported();
    public abstract void closePort(double connectionId, Promise promise);`;
  const KOTLIN_MODULE = `
    override fun isSupported(): Boolean = true
    override fun closePort(
        connectionId: Double,
        promise: Promise
    ) { emitOnData(event) }`;

  test('accepts a matching module', () => {
    expect(findSpecMismatches(JAVA_SPEC, KOTLIN_MODULE)).toEqual([]);
  });

  test('reports a different parameter type', () => {
    expect(findSpecMismatches(JAVA_SPEC, KOTLIN_MODULE.replace('Double', 'Int'))).toEqual([
      'No override matches closePort(Double, Promise): Unit',
    ]);
  });

  test('reports a different return type', () => {
    expect(findSpecMismatches(JAVA_SPEC, KOTLIN_MODULE.replace('Boolean', 'String'))).toEqual([
      'No override matches isSupported(): Boolean',
    ]);
  });

  test('reports an event that is never emitted', () => {
    expect(findSpecMismatches(JAVA_SPEC, KOTLIN_MODULE.replace('emitOnData', 'send'))).toEqual([
      'emitOnData is never called',
    ]);
  });

  test('fails on a spec that it cannot parse', () => {
    expect(() => findSpecMismatches('', KOTLIN_MODULE)).toThrow('Found no abstract method');
  });
});
