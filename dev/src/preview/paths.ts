import path from 'node:path';

export const fromRoot = (...parts: string[]) =>
  path.resolve(__dirname, '../../..', ...parts);
