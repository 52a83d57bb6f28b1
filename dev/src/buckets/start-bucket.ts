import {randomUUID} from 'node:crypto';
import {CreateBucketCommand} from '@aws-sdk/client-s3';
import {
  BucketStore,
  createS3Client,
} from '@tsumoreshi/server/src/platform/photos/bucket-store';
import {startSeaweedFs} from './seaweedfs';
import {startS3StandIn} from './stand-in';

const TIMEOUT_MS = 10_000;

/** An empty bucket: on the SeaweedFS whose `weed` program `SEAWEEDFS` names, and otherwise on a stand-in. */
export async function startBucket() {
  const keys = {accessKeyId: randomUUID(), secretAccessKey: randomUUID()};
  const settingsAt = (endpoint: string) => ({
    ...keys,
    endpoint,
    region: 'us-east-1',
    name: 'photos',
  });

  // SeaweedFS answers before it can store anything.
  async function prepare(url: string) {
    const settings = settingsAt(url);
    const store = new BucketStore(settings, TIMEOUT_MS);
    if (await store.findTrouble()) {
      await createS3Client(settings, TIMEOUT_MS).send(
        new CreateBucketCommand({Bucket: settings.name}),
      );
    }
    const key = randomUUID();
    await store.write(key, Buffer.alloc(100_000));
    await store.remove(key);
  }

  const program = process.env.SEAWEEDFS;
  const {url, stop} = program
    ? await startSeaweedFs(program, keys, prepare)
    : await startS3StandIn(keys.accessKeyId);
  if (!program) {
    await prepare(url);
  }
  const settings = settingsAt(url);
  return {
    settings,
    variables: {
      S3_ENDPOINT: url,
      S3_BUCKET: settings.name,
      S3_ACCESS_KEY_ID: keys.accessKeyId,
      S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
    },
    stop,
  };
}
