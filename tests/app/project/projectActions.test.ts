import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../app/navigation/RootNavigator.tsx';
import { buildFreePayment } from '../../support/serverEdits.ts';
import { server } from '../../support/sharedServer.ts';
import { chooseMenuItem, pressButton } from '../../support/userActions.ts';
import { longPressWord, renderProject, submitPrompt } from './projectScreen.ts';

it('offers a viewer only Bookmark for a word', async () => {
  await renderProject({ role: 'viewer' });

  longPressWord('ferry');

  expect(screen.getByRole('button', { name: 'Bookmark' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Note|Edit|Select|Split)$/ })).toBeNull();
});

it.each([
  ['editor', ['Subtitles', 'Share', 'Export']],
  ['viewer', ['Subtitles', 'Share']],
] as const)('limits the bottom bar of the %s role to %j', async (role, expectedLabels) => {
  await renderProject({ role });

  const buttons = screen.getAllByRole('button', { name: /^(Translate|Subtitles|Share|Export)$/ });

  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

it('disables Translate and Export while offline', async () => {
  const { device } = await renderProject();

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('leads back to Projects when the open project is deleted on another device', async () => {
  const { owner, projectId } = await renderProject();
  await owner.api.delete('/projects/{projectId}', { params: { projectId } });

  await pressButton('Back to Projects');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('adds a new start timecode to every timecode', async () => {
  await renderProject();
  await chooseMenuItem('Project options', 'Start timecode');

  await submitPrompt('Timecode of the first frame', '10000000');

  expect(await screen.findByText('10:00:07:00')).toBeOnTheScreen();
});

it('returns to Projects after the project is deleted', async () => {
  await renderProject();
  await chooseMenuItem('Project options', 'Delete project');

  await pressButton('Delete');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Projects'));
});

it('takes the new language and terms to Checkout once replacing the transcript is confirmed', async () => {
  const { owner, projectId } = await renderProject();
  await chooseMenuItem('Project options', 'Transcribe again');
  fireEvent.press(await screen.findByRole('radio', { name: 'German' }));
  fireEvent.changeText(screen.getByLabelText(/^Names and terms/), 'Ingrid, Hirtshals');
  await pressButton('Next');

  await pressButton('Replace');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Checkout',
      params: { projectIds: [projectId], language: 'de' },
    }),
  );
  const project = await owner.api.get('/projects/{projectId}', { params: { projectId } });
  expect(project.terms).toEqual(['Ingrid', 'Hirtshals']);
});

it('quotes a new transcription of a ready project', async () => {
  await renderProject();
  await chooseMenuItem('Project options', 'Transcribe again');
  await pressButton('Next');

  await pressButton('Replace');

  expect(await screen.findByLabelText('Length: 1 min')).toBeOnTheScreen();
});

it('says why transcribing again failed', async () => {
  const { owner, projectId } = await renderProject({
    mediaPath: await server.getMediaPath({ audio: 'silent' }),
  });

  await owner.api.post('/transcriptions', {
    body: {
      projectIds: [projectId],
      ...buildFreePayment(),
      replacesTranscript: true,
    },
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Transcribing again failed, so this text was kept. No speech found. 1 min returned.',
  );
});
