/** Arranges and drives the Project screen. A word includes its punctuation, as in "machine.". */
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Role } from '../../../core/roles.ts';
import { renderScreen } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import type { TestProjectOptions } from '../../support/TestServer.ts';
import { pressButton } from '../../support/userActions.ts';

export const SECOND_PARAGRAPH_MENU = 'Options for the paragraph at 00:00:07:00';

export async function renderProject({
  role = 'owner',
  ...options
}: TestProjectOptions & { role?: Role } = {}) {
  const owner = await server.createUser();
  const projectId = await server.createReadyProject(owner, options);
  const user = role === 'owner' ? owner : await server.createMember(projectId, role);
  const device = await renderScreen(user, 'Project', { projectId });
  await screen.findAllByTestId('paragraph-text');
  return { owner, projectId, device };
}

export function selectTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

function touchWord(text: string) {
  const [word] = screen
    .getAllByTestId('paragraph-text')
    .flatMap((paragraph) => within(paragraph).queryAllByText(text));
  fireEvent(word, 'startShouldSetResponderCapture');
  return word;
}

export function tapWord(text: string) {
  fireEvent.press(touchWord(text));
}

export function longPressWord(text: string) {
  touchWord(text);
  act(() => fireGestureHandler(getByGestureTestId('word-long-press')));
}

/** Opens the editor on the paragraph that contains `word`, and replaces the whole text. */
export async function typeParagraph(word: string, text: string) {
  longPressWord(word);
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Paragraph text'), text);
}

export async function submitPrompt(fieldLabel: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
  await pressButton('Save');
}

export async function addNote(word: string, body: string) {
  longPressWord(word);
  await pressButton('Note');
  await submitPrompt('Your note', body);
}

export async function selectWords(firstWord: string, lastWord: string) {
  longPressWord(firstWord);
  await pressButton('Select');
  tapWord(lastWord);
}

export function expectParagraphs(expectedTexts: readonly string[]) {
  return waitFor(() => {
    const paragraphs = screen.getAllByTestId('paragraph-text');
    expect(paragraphs).toHaveLength(expectedTexts.length);
    // Recycled cells are not in display order.
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });
}
