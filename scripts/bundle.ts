// Builds and checks everything in a release that needs neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { codegenConfig } from '../package.json';
import { findDevelopmentSources } from './bundleSources';
import { createLicenseList } from './licenses/licenseList';
import { NATIVE_NOTICES } from './licenses/nativeNotices';
import { findPackageDirectories, readPackageNotice } from './licenses/packageNotices';
import { findSpecMismatches } from './moduleSignatures';

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = '.output/bundle';
const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;
const KOTLIN_DIRECTORY = 'android/app/src/main/java';
const LICENSE_LIST_PATH = 'src/assets/licenses.generated.json';

// Gradle and Xcode build the bundles that ship, so these need no reachable server.
const FALLBACK_SERVER_URL = 'https://snugpoint.invalid';

function getHermesCompilerPath(): string {
  const directory = 'node_modules/hermes-compiler/hermesc';
  switch (process.platform) {
    case 'darwin':
      return `${directory}/osx-bin/hermesc`;
    case 'win32':
      return `${directory}/win64-bin/hermesc.exe`;
    default:
      return `${directory}/linux64-bin/hermesc`;
  }
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, { stdio: 'inherit' });
}

function readFileByName(directory: string, fileName: string): string {
  const filePath = readdirSync(directory, { recursive: true, encoding: 'utf8' }).find(
    candidate => path.basename(candidate) === fileName,
  );
  if (!filePath) {
    throw new Error(`${directory} has no file named ${fileName}`);
  }
  return readFileSync(path.join(directory, filePath), 'utf8');
}

function runCodegen(): void {
  const schemaPath = `${CODEGEN_DIRECTORY}/schema.json`;
  mkdirSync(CODEGEN_DIRECTORY, { recursive: true });
  runCommand(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  for (const platform of PLATFORMS) {
    runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${CODEGEN_DIRECTORY}/${platform}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
  }
}

/** The spec `Native<Name>.ts` is implemented by `<Name>Module.kt`. */
function checkKotlinModules(): void {
  const specFileNames = readdirSync(codegenConfig.jsSrcsDir).filter(name => name.endsWith('.ts'));
  for (const specFileName of specFileNames) {
    const specName = path.basename(specFileName, '.ts');
    const kotlinFileName = `${specName.replace(/^Native/, '')}Module.kt`;
    const mismatches = findSpecMismatches(
      readFileByName(CODEGEN_DIRECTORY, `${specName}Spec.java`),
      readFileByName(KOTLIN_DIRECTORY, kotlinFileName),
    );
    if (mismatches.length > 0) {
      throw new Error(
        `${kotlinFileName} does not match ${specFileName}:\n${mismatches.join('\n')}`,
      );
    }
    console.log(`${kotlinFileName} matches ${specFileName}`);
  }
}

function createBundle(platform: string): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}/index.bundle`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode, because bytecode gains nothing from minification.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  return bundlePath;
}

function readBundleSources(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources;
}

function checkBundleSources(bundlePath: string): void {
  const developmentSources = findDevelopmentSources(
    readBundleSources(bundlePath),
    PROJECT_DIRECTORY,
  );
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const outputPath = `${bundlePath}.hbc`;
  runCommand(getHermesCompilerPath(), ['-O', '-w', '-emit-binary', '-out', outputPath, bundlePath]);
  console.log(`${outputPath}: ${(statSync(outputPath).size / 1e6).toFixed(1)} MB`);
}

/** With `--update-licenses`, rewrites a stale list instead of failing. */
function checkLicenseList(bundlePaths: string[]): void {
  const packageDirectories = findPackageDirectories(bundlePaths.flatMap(readBundleSources));
  const notices = [...packageDirectories.map(readPackageNotice), ...NATIVE_NOTICES];
  const expectedText = `${JSON.stringify(createLicenseList(notices), null, 2)}\n`;
  if (process.argv.includes('--update-licenses')) {
    writeFileSync(LICENSE_LIST_PATH, expectedText);
  } else if (readFileSync(LICENSE_LIST_PATH, 'utf8') !== expectedText) {
    throw new Error(`${LICENSE_LIST_PATH} is stale. Run: npm run bundle -- --update-licenses`);
  }
}

process.chdir(PROJECT_DIRECTORY);
process.env.SNUGPOINT_SERVER_URL ||= FALLBACK_SERVER_URL;
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

runCodegen();
checkKotlinModules();
const bundlePaths = PLATFORMS.map(createBundle);
bundlePaths.forEach(checkBundleSources);
checkLicenseList(bundlePaths);
bundlePaths.forEach(compileBytecode);
