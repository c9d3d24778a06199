import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { isModelInstalled } from '../../src/engines/models/model-directory.ts';
import { listSpeechModelNames, readSpeechSettings } from '../../src/engines/speech/settings.ts';
import { runProgram } from '../../src/ffmpeg/process.ts';
import { createEmail, sendSignUp, signIn } from '../auth/support/accounts.ts';
import { exportFile } from '../exports/support.ts';
import { startCluster, type Cluster } from '../support/cluster.ts';
import { checkResource } from '../support/optional-resources.ts';
import { buildRelease, RELEASE_ENTRIES } from '../support/release-build.ts';
import {
  submitMedia,
  translateIntoSpanish,
  waitForTranscription,
  type TestUser,
} from '../support/test-client.ts';
import { hasTranslationModels } from '../translation-engine/support/models.ts';
import { waitForMailedCode } from '../support/mailed-codes.ts';

const RECORDER_URL = new URL('support/network-recorder.js', import.meta.url);
const SPEECH_SETTINGS = readSpeechSettings(process.env, 'base');
const SPEECH_SOURCE = "flite=voice=rms:text='The children are playing in the garden.'";

/** The recording is synthesised by FFmpeg's optional flite filter. */
function hasPrerequisites() {
  const hasSpeechModels = listSpeechModelNames(SPEECH_SETTINGS).every((name) =>
    isModelInstalled(SPEECH_SETTINGS.modelDirectory, name),
  );
  const hasFlite = spawnSync('ffmpeg', ['-filters']).stdout.includes('flite');
  return checkResource('models', hasSpeechModels && hasFlite) && hasTranslationModels();
}

async function signUpVerifiedUser(cluster: Cluster): Promise<TestUser> {
  const email = createEmail('studio.test');
  await sendSignUp(cluster, email).expect(403);
  return signIn(cluster, email, { verificationCode: await waitForMailedCode(cluster, email) });
}

describe.runIf(hasPrerequisites())('the compiled on-premise release', () => {
  let directory: string;
  let cluster: Cluster;
  let subtitles: { english: string; spanish: string };
  let exitCodes: (number | null)[];

  async function listNetworkEvents(type: 'loopback' | 'external' | 'onnx-runtime') {
    const lines = (await readFile(join(directory, 'network.jsonl'), 'utf8')).trim().split('\n');
    return lines.map((line) => JSON.parse(line)).filter((event) => event.type === type);
  }

  beforeAll(() => buildRelease());

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'cuefinch-release-'));
    cluster = await startCluster({
      entries: RELEASE_ENTRIES,
      processCountPerRole: 1,
      environment: {
        EDITION: 'on-premise',
        SIGN_UP_DOMAINS: 'studio.test',
        WHISPER_MODEL: SPEECH_SETTINGS.whisperSize,
        MODEL_DIRECTORY: SPEECH_SETTINGS.modelDirectory,
        SPEECH_THREAD_COUNT: '1',
        NODE_OPTIONS: `--import=${RECORDER_URL}`,
        NETWORK_LOG_PATH: join(directory, 'network.jsonl'),
      },
    });
  });

  beforeAll(async () => {
    const mediaPath = join(directory, 'speech.wav');
    await runProgram('ffmpeg', [
      '-f',
      'lavfi',
      '-i',
      SPEECH_SOURCE,
      '-af',
      'apad=pad_dur=2',
      mediaPath,
    ]);
    const user = await signUpVerifiedUser(cluster);
    const projectId = await submitMedia(user, mediaPath);
    await waitForTranscription(user, projectId);
    await translateIntoSpanish(user, projectId);
    subtitles = {
      english: await exportFile(user, projectId),
      spanish: await exportFile(user, projectId, { language: 'es' }),
    };
    const { api, worker } = cluster.processes;
    exitCodes = await Promise.all([api[0].stop('SIGTERM'), worker[0].stop('SIGTERM')]);
  });

  afterAll(async () => {
    await cluster.stop();
    await rm(directory, { recursive: true });
  });

  it('exports subtitles of the recording', () => {
    expect(subtitles.english).toMatch(/children\sare\splaying/);
  });

  it('exports translated subtitles', () => {
    expect(subtitles.spanish).toContain('jardín');
  });

  it('charges nothing', async () => {
    expect(await cluster.dependencies.database.query('SELECT id FROM charges')).toEqual([]);
  });

  it('connects on loopback only to PostgreSQL and the SMTP server', async () => {
    const { DATABASE_URL, SMTP_URL } = cluster.environment;
    const ports = (await listNetworkEvents('loopback')).map(({ port }) => String(port));
    expect(new Set(ports)).toEqual(
      new Set([new URL(DATABASE_URL).port || '5432', new URL(SMTP_URL).port]),
    );
  });

  it('opens no connection beyond loopback', async () => {
    expect(await listNetworkEvents('external')).toEqual([]);
  });

  it('disables the telemetry of ONNX Runtime before loading it', async () => {
    const settings = (await listNetworkEvents('onnx-runtime')).map(
      (event) => event.isTelemetryDisabled,
    );
    expect(new Set(settings)).toEqual(new Set([true]));
  });

  it('exits with code 0 on SIGTERM', () => {
    expect(exitCodes).toEqual([0, 0]);
  });
});
