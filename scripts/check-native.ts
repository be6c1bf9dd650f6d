// Checks what can be checked of the phone builds without the Android or iOS SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_MB = 6;
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'test'];

const CLI_PATH = 'node_modules/react-native/cli.js';
const CODEGEN_PATH =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

type PhonePlatform = (typeof PLATFORMS)[number];
type PlatformConfigs = Record<PhonePlatform, object | null>;
type CliConfig = {
  project: PlatformConfigs;
  dependencies: Record<string, { platforms: PlatformConfigs }>;
};

/** Returns stdout. Throws, with the command's output, if it fails. */
function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function checkAutolinking(platform: PhonePlatform, config: CliConfig) {
  assert(config.project[platform], `No ${platform} project found`);
  const libraries = Object.entries(config.dependencies);
  for (const [name, { platforms }] of libraries) {
    assert(platforms[platform], `${name} is not linked on ${platform}`);
  }
  console.log(`${platform}: ${libraries.length} native libraries linked`);
}

function checkCodegen(platform: PhonePlatform, outputDirectory: string) {
  const directory = path.join(outputDirectory, `${platform}-codegen`);
  runCommand(process.execPath, [
    CODEGEN_PATH,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${directory}`,
  ]);
  assert(
    readdirSync(directory).length > 0,
    `Codegen wrote nothing for ${platform}`,
  );
  console.log(`${platform}: codegen passed`);
}

function buildReleaseBundle(platform: PhonePlatform, bundlePath: string) {
  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave optimisation to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkBundledModules(platform: PhonePlatform, bundlePath: string) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modulePaths = sources.map(source => path.relative('.', source));
  assert(
    modulePaths.includes('index.js'),
    'The source map does not list index.js',
  );
  for (const modulePath of modulePaths) {
    assert(
      !DEVELOPMENT_DIRECTORIES.some(name =>
        modulePath.startsWith(name + path.sep),
      ),
      `The ${platform} release bundle contains ${modulePath}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none for development`);
}

function checkBytecode(platform: PhonePlatform, bundlePath: string) {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermesc is not available for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    // As in the release builds: moves debug information out of the bytecode.
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode`);
  assert(
    sizeMb < MAX_BYTECODE_MB,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'yesterway-'));
try {
  const config: CliConfig = JSON.parse(
    runCommand(process.execPath, [CLI_PATH, 'config']),
  );
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(temporaryDirectory, `${platform}.js`);
    checkAutolinking(platform, config);
    checkCodegen(platform, temporaryDirectory);
    buildReleaseBundle(platform, bundlePath);
    checkBundledModules(platform, bundlePath);
    checkBytecode(platform, bundlePath);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
