import { buildPremiereTranscript } from '../../premiere/src/exports/premiereTranscript.ts';
import { buildSegment } from '../core/support/fixtures.ts';

const TIMING = { framesPerSecond: 25, frameRatio: 1 };

describe('buildPremiereTranscript', () => {
  it('marks the last word of each sentence', () => {
    const { segments } = buildPremiereTranscript([buildSegment('It stops. Does it?')], TIMING);

    expect(segments[0].words.map(({ eos }) => eos)).toEqual([false, true, false, true]);
  });

  it("gives a speaker's paragraphs the same speaker id", () => {
    const paragraphs = ['Ana', 'Ben', 'Ana'].map((speaker, index) =>
      buildSegment('Yes.', index * 10, { speaker }),
    );

    const { speakers, segments } = buildPremiereTranscript(paragraphs, TIMING);

    const [ana, ben] = speakers;
    expect(speakers.map(({ name }) => name)).toEqual(['Ana', 'Ben']);
    expect(segments.map(({ speaker }) => speaker)).toEqual([ana.id, ben.id, ana.id]);
  });

  it.each([
    ['de', 'de-de'],
    ['zh-Hans', 'cmn-hans'],
    ['fi', '??-??'],
  ])('writes language %s as %s', (language, expectedCode) => {
    const transcript = buildPremiereTranscript([buildSegment('Ja.', 0, { language })], TIMING);

    expect(transcript.language).toBe(expectedCode);
  });
});
