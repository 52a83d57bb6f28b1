import {createHash} from 'node:crypto';
import type {Readable} from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import type {BucketSettings} from '../settings/photo-settings';
import {photoPath, type PhotoStore} from './photo-store';

/** Everything is given, so that the client takes no address or key from the machine, and asks no metadata service. */
export const createS3Client = (
  {endpoint, region, accessKeyId, secretAccessKey}: BucketSettings,
  timeoutMs: number,
): S3Client =>
  new S3Client({
    endpoint,
    region,
    credentials: {accessKeyId, secretAccessKey},
    defaultsMode: 'standard',
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    forcePathStyle: true,
    // Not every store knows Amazon's newer checksums. All know Content-MD5.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: timeoutMs,
      requestTimeout: timeoutMs,
      throwOnRequestTimeout: true,
      // A download keeps its connection for as long as the phone takes, and must not hold up the others.
      httpAgent: {maxSockets: Infinity},
      httpsAgent: {maxSockets: Infinity},
    },
  });

/** A bucket in any store that speaks the S3 protocol. */
export class BucketStore implements PhotoStore {
  private readonly client: S3Client;
  private readonly name: string;

  constructor(settings: BucketSettings, timeoutMs: number) {
    this.client = createS3Client(settings, timeoutMs);
    this.name = settings.name;
  }

  async write(key: string, jpeg: Buffer): Promise<void> {
    await this.client.send(
      new PutObjectCommand({
        ...this.objectOf(key),
        Body: jpeg,
        ContentType: 'image/jpeg',
        ContentMD5: createHash('md5').update(jpeg).digest('base64'),
      }),
    );
  }

  async read(key: string): Promise<Readable | null> {
    try {
      const {Body} = await this.client.send(
        new GetObjectCommand(this.objectOf(key)),
      );
      return Body as Readable;
    } catch (error) {
      if (error instanceof NoSuchKey) {
        return null;
      }
      throw error;
    }
  }

  async remove(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand(this.objectOf(key)));
  }

  async findTrouble(): Promise<string | null> {
    try {
      await this.client.send(new HeadBucketCommand({Bucket: this.name}));
      return null;
    } catch (error) {
      return error instanceof S3ServiceException
        ? `The photo bucket answers with status ${error.$metadata.httpStatusCode}`
        : 'The photo bucket is not answering';
    }
  }

  private objectOf(key: string) {
    return {Bucket: this.name, Key: photoPath(key)};
  }
}
