import {existsSync} from 'node:fs';
import {join} from 'node:path';
import resolveConfig from 'tailwindcss/resolveConfig';
import config from './tailwind.config';

afterAll(() => delete process.env.NATIVEWIND_OS);

// NativeWind's preset differs by platform, so the browser cannot show this.
test.each(['web', 'android'])('sets text in the bundled fonts on %s', os => {
  process.env.NATIVEWIND_OS = os;
  const {sans, heavy} = resolveConfig(config).theme.fontFamily;
  const missing = [sans, heavy].filter(
    family => !existsSync(join(__dirname, `src/assets/fonts/${family}.ttf`)),
  );
  expect(missing).toEqual([]);
});
