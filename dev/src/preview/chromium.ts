import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium that is installed. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH?.split(path.delimiter)
      .flatMap(folder => NAMES.map(name => path.join(folder, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'No Chromium is on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    );
  }
  return {executablePath, args: ['--disable-background-networking']};
}
