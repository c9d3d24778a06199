import { act, screen } from '@testing-library/react-native';
import { correctFirstWord } from '../../support/serverEdits.ts';
import { pressButton } from '../../support/userActions.ts';
import { renderProject, submitPrompt } from './projectScreen.ts';

it('says what was rejected when a speaker rename conflicts', async () => {
  const { owner, projectId, device } = await renderProject({ role: 'editor' });
  act(() => device.setOnline(false));
  await pressButton('Rename Speaker 1');
  await submitPrompt('Speaker name', 'Proog');
  await correctFirstWord(owner, projectId, 'en', 'Attend');

  act(() => device.setOnline(true));

  expect(await screen.findByText('Your change to 2 paragraphs wasn’t applied')).toBeOnTheScreen();
});

it('says that the project cannot be stored when the phone is full', async () => {
  const { owner, projectId, device } = await renderProject({ role: 'editor' });
  device.crashReporter.recordError = () => {};
  device.storage.multiSet = () => Promise.reject(new Error('The disk is full'));

  await correctFirstWord(owner, projectId, 'en', 'Attend');

  expect(await screen.findByText(/couldn’t be stored for offline use/)).toBeOnTheScreen();
});
