import { expect, test } from './support/fixtures.ts';
import { getProjectCard, submitFiles } from './support/importFlow.ts';

test('shows why a transcription failed, and restores the credit', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());

  await submitFiles(page, await server.getMediaPath({ audio: 'silent' }));

  await expect(getProjectCard(page, 'Interview', 'Failed')).toContainText(
    'No speech found. 1 min returned.',
  );
  await expect(page.getByText('15 min credit')).toBeVisible();
});
