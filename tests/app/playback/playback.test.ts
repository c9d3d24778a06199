import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeVideoPlayer } from '../../support/FakeVideoPlayer.ts';
import { renderScreen } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { pressButton } from '../../support/userActions.ts';
import { renderProject, tapWord } from '../project/projectScreen.ts';

async function goToTimecode(timecode: string) {
  await pressButton('Go to timecode');
  fireEvent.changeText(screen.getByLabelText('Timecode'), timecode);
  await pressButton('Go');
}

it('seeks the player to the middle of a tapped word’s first frame', async () => {
  await renderProject();

  tapWord('machine.');

  expect(FakeVideoPlayer.latest.currentTime).toBe(2.94);
  expect(screen.getByRole('timer')).toHaveTextContent('00:00:02:23');
});

it('highlights the word that is being spoken', async () => {
  await renderProject();
  tapWord('Does');
  await pressButton('Play');
  act(() => FakeVideoPlayer.latest.advanceTo(7.1));

  act(() => FakeVideoPlayer.latest.advanceTo(8));

  expect(screen.getByTestId('spoken-word')).toHaveTextContent('stop?');
});

it('opens at the frame of a search result', async () => {
  const owner = await server.createUser();
  const projectId = await server.createReadyProject(owner);

  await renderScreen(owner, 'Project', { projectId, frame: 325 });

  expect(await screen.findByTestId('spoken-word')).toHaveTextContent('ferry');
});

it('jumps to the next low-confidence word', async () => {
  await renderProject();
  tapWord('harbour');

  await pressButton('Next uncertain word');

  expect(screen.getByTestId('spoken-word')).toHaveTextContent('ferry');
});

it('seeks to a timecode typed without colons', async () => {
  await renderProject();

  await goToTimecode('1305');

  expect(await screen.findByRole('timer')).toHaveTextContent('00:00:13:05');
});

it.each([
  ['00:00:01:25', 'Enter a timecode that exists at 25 fps, like 01:00:00:00.'],
  ['00:00:20:00', 'This recording runs from 00:00:00:00 to 00:00:19:24.'],
])('explains why it cannot go to %s', async (timecode, expectedMessage) => {
  await renderProject();

  await goToTimecode(timecode);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
