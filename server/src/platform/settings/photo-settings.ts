import {z} from 'zod';
import {partnerUrl} from './setting-types';

const directoryVariables = z.object({MEDIA_DIRECTORY: z.string()});

const bucketVariables = z.object({
  S3_ENDPOINT: partnerUrl,
  S3_BUCKET: z.string().regex(/^[\w.-]+$/, "Must be a bucket's name alone"),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export const photoVariables = z.object({
  ...directoryVariables.partial().shape,
  ...bucketVariables.partial().shape,
  S3_REGION: z.string().default('us-east-1'),
});

type PhotoVariables = z.output<typeof photoVariables>;

export interface BucketSettings {
  endpoint: string;
  region: string;
  name: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** With both, the directory's photos are on their way to the bucket. */
type PhotoSettings =
  | {directory: string; bucket: null}
  | {directory: string | null; bucket: BucketSettings};

const namesBucket = (env: PhotoVariables) =>
  bucketVariables.keyof().options.some(name => env[name]);

/** A directory is required, unless any of a bucket's variables is set: then all of those are. */
export function requirePhotoStore(
  env: PhotoVariables,
  context: z.RefinementCtx,
): void {
  const required = namesBucket(env) ? bucketVariables : directoryVariables;
  for (const name of required.keyof().options) {
    if (!env[name]) {
      context.addIssue({code: 'custom', path: [name], message: 'Must be set'});
    }
  }
}

export function photoSettings(env: PhotoVariables): PhotoSettings {
  if (!namesBucket(env)) {
    return {
      directory: directoryVariables.parse(env).MEDIA_DIRECTORY,
      bucket: null,
    };
  }
  const given = bucketVariables.parse(env);
  return {
    directory: env.MEDIA_DIRECTORY ?? null,
    bucket: {
      endpoint: given.S3_ENDPOINT,
      region: env.S3_REGION,
      name: given.S3_BUCKET,
      accessKeyId: given.S3_ACCESS_KEY_ID,
      secretAccessKey: given.S3_SECRET_ACCESS_KEY,
    },
  };
}
