import {execFile, type ExecFileException} from 'node:child_process';
import {promisify} from 'node:util';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import sharp, {type Metadata} from 'sharp';

/** Holds all that the app sends, a long strip included. */
export const STORED_SIZE = {width: 2048, height: 8192};

// An upload reaches only the decoders of the formats that we accept, and never the one for SVG.
const DECODERS = {
  block: {operation: ['VipsForeignLoad']},
  unblock: {
    operation: [
      'VipsForeignLoadJpeg',
      'VipsForeignLoadPng',
      'VipsForeignLoadWebp',
    ],
  },
};

const STEPS = {
  // The limits are checked from the header, so that the refusal can name them.
  open: {autoOrient: true, failOn: 'error', limitInputPixels: false},
  resize: {...STORED_SIZE, fit: 'inside', withoutEnlargement: true},
  flatten: {background: 'white'},
  // Optimised coding saves a tenth of the bytes, but holds the whole picture in memory.
  jpeg: {quality: 85, optimiseCoding: false},
} as const;

sharp.block(DECODERS.block);
sharp.unblock(DECODERS.unblock);
// Each photo is seen once, so a cache would only hold memory.
sharp.cache(false);

const unreadable = (): never => {
  throw new ApiError(
    'photo_unreadable',
    'The file must be a whole JPEG, PNG or WebP picture',
  );
};

export const readHeader = async (upload: Buffer): Promise<Metadata> =>
  upload.length === 0
    ? unreadable()
    : sharp(upload, STEPS.open).metadata().catch(unreadable);

export const convertHere = (upload: Buffer): Promise<Buffer> =>
  sharp(upload, STEPS.open)
    .resize(STEPS.resize)
    .flatten(STEPS.flatten)
    .jpeg(STEPS.jpeg)
    .toBuffer()
    .catch(unreadable);

const MOST_SECONDS = 60;
const UNREADABLE_STATUS = 65;

const CHILD_SETTINGS = {...DECODERS, ...STEPS, failure: UNREADABLE_STATUS};

/** The child gets this function as text, so it can use nothing else of this file. */
function convertInput(library: typeof sharp, settings: typeof CHILD_SETTINGS) {
  const {block, unblock, open, resize, flatten, jpeg, failure} = settings;
  library.block(block);
  library.unblock(unblock);
  process.stdin
    .pipe(library(open).resize(resize).flatten(flatten).jpeg(jpeg))
    .on('error', () => process.exit(failure))
    .pipe(process.stdout);
}

const CHILD_PROGRAM = `(${convertInput})(require(process.argv[1]), ${JSON.stringify(CHILD_SETTINGS)})`;

/** The same in a process of its own, which gives its memory back. Each of the server's threads would keep what it once used. */
export async function convertApart(upload: Buffer): Promise<Buffer> {
  const run = promisify(execFile)(
    process.execPath,
    ['-e', CHILD_PROGRAM, require.resolve('sharp')],
    {encoding: 'buffer', maxBuffer: Infinity, timeout: MOST_SECONDS * 1000},
  );
  // A child that ends early breaks the pipe, and its status says why.
  run.child.stdin?.on('error', () => {}).end(upload);
  const {stdout} = await run.catch((error: ExecFileException) => {
    if (error.killed) {
      throw new ApiError(
        'photo_too_large',
        `A photo can take at most ${MOST_SECONDS} seconds to read`,
      );
    }
    if (error.code === UNREADABLE_STATUS) {
      unreadable();
    }
    throw error;
  });
  return stdout;
}
