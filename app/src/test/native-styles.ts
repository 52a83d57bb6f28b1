import {execFileSync} from 'node:child_process';
import * as fs from 'node:fs';
import {dirname, join} from 'node:path';
import {StyleSheet} from 'nativewind';
// NativeWind leaves this out under Jest, and class names then style nothing.
import 'react-native-css-interop/dist/runtime/components';

const inApp = (...names) => join(__dirname, '../..', ...names);
const COMPILED = inApp('build/test-styles.json');

const changedAt = file =>
  fs.statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

const inputs = [
  ...['global.css', 'tailwind.config.js', 'package.json'].map(name =>
    inApp(name),
  ),
  ...fs
    .readdirSync(inApp('src'), {recursive: true})
    .map(name => inApp('src', name)),
];

// Compiling takes seconds, so test files share the result until a source changes.
if (changedAt(COMPILED) < Math.max(...inputs.map(changedAt))) {
  // Another worker may be reading the file.
  const unfinished = `${COMPILED}.${process.pid}`;
  fs.mkdirSync(dirname(COMPILED), {recursive: true});
  fs.writeFileSync(
    unfinished,
    execFileSync(process.execPath, [require.resolve('./compile-styles')]),
  );
  fs.renameSync(unfinished, COMPILED);
}

StyleSheet.registerCompiled(JSON.parse(fs.readFileSync(COMPILED, 'utf8')));
