import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../support/renderApp.tsx';
import { pressControl } from '../../support/userActions.ts';
import { createOwnedProject } from './support.ts';

beforeEach(async () => {
  const { owner, projectId } = await createOwnedProject();
  await owner.api.put('/projects/{projectId}/glossary/{entryId}', {
    params: { projectId, entryId: randomUUID() },
    body: { term: 'ferry', language: null, translation: null },
  });
  await renderScreen(owner, 'Glossary', { projectId });
});

async function addTerm(term: string) {
  await pressControl('Add a term');
  fireEvent.changeText(await screen.findByLabelText('Term in English'), term);
  await pressControl('Save');
}

it('adds a name that is kept as it is', async () => {
  await addTerm('Proog');

  expect(await screen.findByLabelText('Proog, Kept as it is in every language')).toBeOnTheScreen();
});

it('fixes the translation of a term in a chosen language', async () => {
  await pressControl(/^ferry,/);
  await pressControl('Translate as…');
  await pressControl('Language: Spanish');
  await pressControl('German');
  fireEvent.changeText(screen.getByLabelText('German translation'), 'Fähre');

  await pressControl('Save');

  expect(await screen.findByLabelText('ferry, German: Fähre')).toBeOnTheScreen();
});

it('explains that a term exists, and keeps the typed text', async () => {
  await addTerm('ferry');

  expect(await screen.findByText(/is already in the glossary/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Term in English')).toHaveDisplayValue('ferry');
});

it('deletes a term after confirmation', async () => {
  await pressControl('Delete ferry');

  await pressControl('Delete');

  expect(await screen.findByText('No terms yet')).toBeOnTheScreen();
});
