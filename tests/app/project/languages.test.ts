import { fireEvent, screen } from '@testing-library/react-native';
import { orderSpanishTranslation } from '../../support/serverEdits.ts';
import { renderProject } from './projectScreen.ts';

function renderParagraph(language: string, texts: string[]) {
  const words = texts.map((text, index) => ({
    text,
    startFrame: index * 10,
    endFrame: (index + 1) * 10,
    confidence: 1,
  }));
  const segment = { speaker: 'Speaker 1', startFrame: 0, endFrame: texts.length * 10, words };
  return renderProject({ language, segments: [segment] });
}

it('adds no spaces between Japanese words', async () => {
  await renderParagraph('ja', ['昨日は', '東京駅で', '会った。']);

  expect(screen.getByTestId('paragraph-text')).toHaveTextContent('昨日は東京駅で会った。');
});

it('lays out Hebrew from right to left even if it starts with a Latin word', async () => {
  await renderParagraph('he', ['NASA', 'שיגרה', '3', 'לוויינים!']);

  const paragraph = screen.getByTestId('paragraph-text');

  expect(paragraph).toHaveStyle({ writingDirection: 'rtl' });
  expect(paragraph).toHaveTextContent(/^\u200FNASA/);
});

it('shows each source sentence in the tab of its translation', async () => {
  const { owner, projectId } = await renderProject();
  await orderSpanishTranslation(owner, projectId);

  fireEvent.press(await screen.findByRole('tab', { name: 'Spanish' }));

  expect(await screen.findByText('Does it ever stop?')).toBeOnTheScreen();
});
