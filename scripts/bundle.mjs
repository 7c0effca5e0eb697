import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const INTERMEDIATE_DIRECTORY = path.resolve(OUTPUT_DIRECTORY, 'bundle');
const MAX_ANDROID_BYTECODE_BYTES = 4_200_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/(sql\.js|react-native-web)\//;

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_CLI = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILER = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
}[process.platform];
// The flags of a release build in React Native's Gradle plugin.
const HERMES_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function formatSize(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB (${byteCount} bytes)`;
}

function runNode(args, environment = {}) {
  return execFileSync(process.execPath, args, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
  });
}

function assertEmpty(items, description) {
  if (items.length > 0) {
    throw new Error([`${description}:`, ...items].join('\n  '));
  }
}

function getNativeDependencyNames() {
  return Object.keys(readJson('package.json').dependencies).filter(name =>
    PLATFORMS.some(platform => fs.existsSync(path.join('node_modules', name, platform))),
  );
}

function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(
    runNode([REACT_NATIVE_CLI, 'config', '--platform', platform]),
  );
  if (!project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const dependencyNames = getNativeDependencyNames();
  assertEmpty(
    dependencyNames.filter(name => !dependencies[name]?.platforms[platform]),
    `Native dependencies that are not autolinked on ${platform}`,
  );
  console.log(`${platform}: autolinked ${dependencyNames.length} libraries`);
}

function checkCodegen(platform) {
  const outputDirectory = path.join(INTERMEDIATE_DIRECTORY, `${platform}-codegen`);
  // Codegen never deletes its temporary directories.
  const temporaryDirectory = fs.mkdtempSync(path.join(INTERMEDIATE_DIRECTORY, 'tmp-'));
  runNode(
    [
      CODEGEN_CLI,
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Without this flag, the core specs are written into node_modules.
      '--forceOutputPath',
    ],
    { TMPDIR: temporaryDirectory },
  );

  const generatedNames = fs
    .readdirSync(outputDirectory, { recursive: true })
    .map(entryPath => path.parse(entryPath).name);
  const specNames = getNativeDependencyNames()
    .map(name => readJson(path.join('node_modules', name, 'package.json')).codegenConfig?.name)
    .filter(Boolean);
  assertEmpty(
    specNames.filter(name => !generatedNames.includes(name)),
    `Specs without ${platform} codegen output`,
  );
  console.log(`${platform}: generated code for ${specNames.length} specs`);
}

function checkBundleSources(sourceMapPath) {
  const sourcePaths = readJson(sourceMapPath).sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  if (!sourcePaths.includes('index.js')) {
    throw new Error(`The sources of ${sourceMapPath} do not resolve against the project root`);
  }
  assertEmpty(
    sourcePaths.filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    `Development sources in ${sourceMapPath}`,
  );
}

function getBytecodePath(platform) {
  return path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
}

function buildBytecode(platform) {
  const bundlePath = path.join(INTERMEDIATE_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = getBytecodePath(platform);
  runNode([
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(INTERMEDIATE_DIRECTORY, `${platform}-assets`)}`,
  ]);
  checkBundleSources(sourceMapPath);
  execFileSync(HERMES_COMPILER, [...HERMES_FLAGS, '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${bytecodePath} is ${formatSize(fs.statSync(bytecodePath).size)}`);
}

function checkAndroidSize() {
  const { size } = fs.statSync(getBytecodePath('android'));
  if (size > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(
      `Android bytecode is ${formatSize(size)}; the limit is ${formatSize(MAX_ANDROID_BYTECODE_BYTES)}`,
    );
  }
}

fs.rmSync(INTERMEDIATE_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(INTERMEDIATE_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  buildBytecode(platform);
}
checkAndroidSize();
