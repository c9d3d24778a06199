import { act, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../support/renderApp.tsx';
import { correctFirstWord } from '../../support/serverEdits.ts';
import { server } from '../../support/sharedServer.ts';
import { pressControl } from '../../support/userActions.ts';
import { createOwnedProject, translateIntoSpanish, type OwnedProject } from './support.ts';

let project: OwnedProject;

beforeEach(async () => {
  project = await createOwnedProject();
});

describe('the Translate screen', () => {
  function renderTranslateScreen() {
    return renderScreen(project.owner, 'Translate', { projectId: project.projectId });
  }

  it('shows the cost of the selected languages', async () => {
    await renderTranslateScreen();

    await pressControl('Spanish');
    await pressControl('German');

    expect(await screen.findByLabelText('2 languages × 10 min: 20 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: $0.75')).toBeOnTheScreen();
  });

  it('opens the tab of the first language after payment', async () => {
    await renderTranslateScreen();
    await pressControl('Spanish');
    await pressControl('German');

    await pressControl('Pay $1.00');

    expect(await screen.findByRole('tab', { name: 'Spanish' })).toBeSelected();
  });

  it('lists an existing translation instead of offering it', async () => {
    await translateIntoSpanish(project);

    await renderTranslateScreen();

    await screen.findByLabelText('German');
    expect(screen.getByLabelText('Spanish, Ready')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Spanish')).toBeNull();
  });

  it('disables payment offline', async () => {
    const device = await renderTranslateScreen();
    await pressControl('Spanish');
    const button = await screen.findByLabelText('Translate with 10 min credit');

    await act(async () => device.setOnline(false));

    expect(button).toBeDisabled();
  });
});

describe('the tab of an outdated translation', () => {
  const OUTDATED_MESSAGE = '1 sentence and 1 subtitle are outdated.';

  beforeEach(async () => {
    await translateIntoSpanish(project);
    await correctFirstWord(project.owner, project.projectId, 'en', 'Attend');
  });

  function renderSpanishTab(user = project.owner) {
    return renderScreen(user, 'Project', { projectId: project.projectId, language: 'es' });
  }

  it('shows the corrected sentence above its old translation', async () => {
    await renderSpanishTab();

    expect(await screen.findByText('Attend to the sounds of the machine.')).toBeOnTheScreen();
  });

  it('offers a viewer no refresh', async () => {
    await renderSpanishTab(await server.createMember(project.projectId, 'viewer'));

    expect(await screen.findByText(OUTDATED_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Refresh free')).toBeNull();
  });

  it.each([
    ['Keep edits', /Escucha/],
    ['Replace', /Attend-es/],
  ])('applies the answer "%s" to hand-edited text', async (answer, expectedText) => {
    await correctFirstWord(project.owner, project.projectId, 'es', 'Escucha');
    await renderSpanishTab();
    await pressControl('Refresh free');

    await pressControl(answer);

    await waitFor(() => expect(screen.queryByText(/outdated|Refreshing/i)).toBeNull());
    expect(screen.getAllByTestId('paragraph-text')[0]).toHaveTextContent(expectedText);
  });
});
