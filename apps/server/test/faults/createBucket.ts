import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, ListObjectsV2Command, S3Client } from '@aws-sdk/client-s3';
import { getRequiredVariable } from '../getRequiredVariable';

export async function createBucket() {
  const name = `kinrelay-faults-${randomUUID()}`;
  const accessKeyId = getRequiredVariable('S3_ACCESS_KEY_ID');
  const secretAccessKey = getRequiredVariable('S3_SECRET_ACCESS_KEY');
  const client = new S3Client({
    endpoint: getRequiredVariable('S3_ENDPOINT'),
    region: 'us-east-1',
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
  });
  await client.send(new CreateBucketCommand({ Bucket: name }));

  return {
    environment: {
      STORAGE_DRIVER: 's3',
      S3_BUCKET: name,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    async listFileKeys() {
      const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket: name }));
      return Contents.map((object) => object.Key).sort();
    },
  };
}
