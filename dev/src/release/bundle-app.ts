import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {fromRoot} from '../preview/paths';

export const PLATFORMS = ['android', 'ios'] as const;

const APP = fromRoot('app');

const inPackage = (name: string, file: string) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

function run(command: string, ...args: string[]): void {
  execFileSync(command, args, {
    cwd: APP,
    // These bundles are checked and weighed, never run, so any release address will do.
    env: {API_URL: 'https://api.tsumoreshi.example', ...process.env},
    // Standard output is left to the caller's figures.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

function hermesc(...args: string[]): void {
  const folder =
    {darwin: 'osx-bin', win32: 'win64-bin'}[process.platform as string] ??
    'linux64-bin';
  const compiler = inPackage('hermes-compiler', `hermesc/${folder}/hermesc`);
  if (process.platform === 'linux' && process.arch !== 'x64') {
    run('qemu-x86_64', compiler, ...args);
  } else {
    run(compiler, ...args);
  }
}

/** Makes the release bundle in app/build, as Gradle or Xcode would. */
export function bundleApp(platform: (typeof PLATFORMS)[number]) {
  const folder = path.join(APP, 'build', platform);
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = `${script}.hbc`;
  mkdirSync(folder, {recursive: true});

  run(
    process.execPath,
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  );
  hermesc(
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  );

  return {
    sourceMap,
    scriptBytes: statSync(script).size,
    bytecodeBytes: statSync(bytecode).size,
  };
}
