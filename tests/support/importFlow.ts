import { readFile } from 'node:fs/promises';
import type { DraftInput } from '../../app/services/api/schema.ts';
import { DEFAULT_FRAME_RATE } from '../../core/frames.ts';
import type { FakeFile } from './FakeFileService.ts';
import { renderScreen } from './renderApp.tsx';
import { server } from './sharedServer.ts';
import type { TestDevice } from './testDevice.ts';
import type { TestUser } from './TestServer.ts';
import { pressControl } from './userActions.ts';

/** Returns a 20-second recording that the test server can transcribe. */
export async function createAudioFile(overrides: Partial<FakeFile> = {}) {
  return {
    name: 'Interview.m4a',
    content: await readFile(await server.getMediaPath()),
    metadata: buildAudioMetadata(20),
    ...overrides,
  };
}

export function buildAudioMetadata(durationSec: number) {
  return { durationSec, hasVideo: false, framesPerSecond: null };
}

/** Creates a draft as another device would, so that its file is not on the test device. */
export function createRemoteDraft({ api }: TestUser, overrides: Partial<DraftInput> = {}) {
  const body = {
    title: 'Interview',
    language: 'en',
    file: { name: 'Interview.m4a', sizeBytes: 1000 },
    durationSec: 20,
    timebase: { frameRate: DEFAULT_FRAME_RATE, isDropFrame: false, startTimecodeFrame: 0 },
    ...overrides,
  };
  return api.post('/projects', { body });
}

export async function listProjects({ api }: TestUser) {
  return (await api.get('/projects')).projects;
}

export async function openImport() {
  const user = await server.createUser();
  return { user, device: await renderScreen(user, 'Import', undefined) };
}

export async function chooseFiles(device: TestDevice, files: FakeFile[]) {
  device.files.nextPickedFiles = files;
  await pressControl('Choose from Files');
}

/** Completes the Import screen in English. */
export async function importFiles(device: TestDevice, files: FakeFile[]) {
  await chooseFiles(device, files);
  await pressControl('English');
  await pressControl('Next');
}
