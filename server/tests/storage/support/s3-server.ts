import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { S3 } from '@aws-sdk/client-s3';
import { findFreePorts } from '../../support/free-ports.ts';
import { checkResource } from '../../support/optional-resources.ts';
import { waitUntil } from '../../support/test-client.ts';

const BUCKET = 'cuefinch';
const CREDENTIALS = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

export function hasS3Server(): boolean {
  return checkResource('s3', spawnSync('weed', ['version']).status === 0);
}

/** The volume server registers after the S3 port opens, so only a write shows readiness. */
async function isBucketWritable(client: S3): Promise<boolean> {
  try {
    await client
      .headBucket({ Bucket: BUCKET })
      .catch(() => client.createBucket({ Bucket: BUCKET }));
    await client.putObject({ Bucket: BUCKET, Key: 'probe', Body: 'probe' });
    return true;
  } catch {
    return false;
  }
}

/** Starts SeaweedFS on free loopback ports, and returns the variables that select its bucket. */
export async function startS3Server(dataDirectory: string) {
  const ports = await findFreePorts(PORT_FLAGS.length);
  const child = spawn(
    'weed',
    [
      ...['server', '-s3', `-dir=${dataDirectory}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-s3.port.iceberg=0'],
      ...['-master.volumeSizeLimitMB=64', '-volume.max=0'],
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    {
      stdio: 'ignore',
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
        AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
      },
    },
  );
  const exit = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGKILL');
    await exit;
  };

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    credentials: CREDENTIALS,
    forcePathStyle: true,
  });
  try {
    await waitUntil(() => isBucketWritable(client), Boolean);
  } catch (error) {
    await stop();
    throw error;
  }
  const environment = {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  };
  return { environment, stop };
}
