import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

const REACT_NATIVE_DIRECTORY = dirname(require.resolve('react-native/package.json'));
const HERMESC_DIRECTORY = join(dirname(require.resolve('hermes-compiler/package.json')), 'hermesc');
const HERMESC_BY_HOST: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE_PATTERN =
  /(apps\/mobile|packages\/shared)\/(dev|test)\/|react-native-web\//;

function runReactNativeScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [join(REACT_NATIVE_DIRECTORY, scriptPath), ...args], {
    stdio: 'inherit',
  });
}

function printFileSize(path: string): void {
  console.log(`${path}: ${(statSync(path).size / 1024 ** 2).toFixed(2)} MiB`);
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source.replaceAll('\\', '/'))
  );
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermesc = HERMESC_BY_HOST[host];
  if (!hermesc) {
    console.warn(`hermes-compiler ships no hermesc for ${host}; ${bundlePath} was not compiled`);
    return;
  }
  execFileSync(
    join(HERMESC_DIRECTORY, hermesc),
    ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' }
  );
  printFileSize(`${bundlePath}.hbc`);
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, `index.${platform}.bundle`);
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  printFileSize(bundlePath);
  compileBytecode(bundlePath);
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${join(outputDirectory, 'codegen')}`,
  ]);
}
