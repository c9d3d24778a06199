/**
 * Arranges and drives the subtitle editor. The default project starts with these cues, at 25 fps:
 *
 *   1.  25–79   Listen to the sounds of the machine.
 *   2.  81–162  It has been running / since before the harbour was built.
 *   3. 175–205  Does it ever stop?
 *   4. 207–272  Every day here sounds the same to me.
 */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Cue } from '../../../core/model.ts';
import { renderScreen } from '../../support/renderApp.tsx';
import { buildRowUpdate } from '../../support/serverEdits.ts';
import { server } from '../../support/sharedServer.ts';
import type { TestDevice } from '../../support/testDevice.ts';
import type { TestProjectOptions, TestUser } from '../../support/TestServer.ts';
import { chooseMenuItem, pressButton } from '../../support/userActions.ts';

export const FIRST_CUE_TEXT = 'Listen to the sounds of the machine.';

/** One language of a project, as one user sees it. */
export interface TestTrack {
  user: TestUser;
  projectId: string;
  language: string;
}

export async function createTrack(options: TestProjectOptions = {}): Promise<TestTrack> {
  const user = await server.createUser();
  const mediaPath = await server.getMediaPath();
  const projectId = await server.createReadyProject(user, { mediaPath, ...options });
  return { user, projectId, language: options.language ?? 'en' };
}

export async function renderEditor(
  { user, projectId, language }: TestTrack,
  { frame, device }: { frame?: number; device?: TestDevice } = {},
) {
  const usedDevice = await renderScreen(
    user,
    'SubtitleEditor',
    { projectId, language, frame },
    device,
  );
  await screen.findByLabelText(/^Preview: /);
  return usedDevice;
}

export async function fetchCues({ user, projectId, language }: TestTrack) {
  const options = { params: { projectId }, query: { language } };
  return (await user.api.get('/projects/{projectId}/cues', options)).cues;
}

/** Changes a cue on the server, as another device does. */
export async function updateServerCue(track: TestTrack, index: number, fields: Partial<Cue>) {
  const cues = await fetchCues(track);
  await track.user.api.patch('/projects/{projectId}/cues', {
    params: { projectId: track.projectId },
    body: buildRowUpdate(cues[index], fields),
  });
}

/** Waits until the server's first cues match `expectedCues`. */
export function expectServerCues(track: TestTrack, expectedCues: Partial<Cue>[]) {
  return waitFor(async () =>
    expect((await fetchCues(track)).slice(0, expectedCues.length)).toMatchObject(expectedCues),
  );
}

export function getCueInput() {
  return screen.getByLabelText('Subtitle text');
}

export function typeCueText(text: string) {
  fireEvent.changeText(getCueInput(), text);
}

export function selectCue(cueNumber: number) {
  return pressButton(new RegExp(`^Subtitle ${cueNumber},`));
}

export function chooseCueAction(name: string) {
  return chooseMenuItem('Actions for this subtitle', name);
}

export function chooseTrackAction(name: string) {
  return chooseMenuItem('More subtitle actions', name);
}
