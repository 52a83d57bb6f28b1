import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {readSettings, type Settings} from './platform/settings/settings';

const ENV_FILE = join(__dirname, '../.env');

export function exitWith(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

/** Gives an entry point its settings, from the environment and then server/.env, and reports a failure plainly. */
export async function runProgram(
  program: (settings: Settings) => Promise<void>,
): Promise<void> {
  try {
    if (existsSync(ENV_FILE)) {
      process.loadEnvFile(ENV_FILE);
    }
    await program(readSettings(process.env));
  } catch (error) {
    exitWith(error as Error);
  }
}
