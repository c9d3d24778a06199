/** Runs the panel in a browser, with stand-ins for Premiere and UXP. */
import { renderPanel } from '../src/renderPanel.tsx';
import { createFakeHostState } from './FakeHostState.ts';
import { createFakePremiere } from './fakePremiere.ts';
import { createFakeFs, createFakeUxp } from './fakeUxp.ts';

/** Set by bundle.ts. */
declare const DEFAULT_SERVER_URL: string;

window.fakeHost ??= createFakeHostState([{ name: 'harbour-interview.mp4', durationSec: 32.72 }]);

renderPanel(
  {
    premiere: createFakePremiere(window.fakeHost),
    uxp: createFakeUxp(window.fakeHost),
    fs: createFakeFs(),
  },
  DEFAULT_SERVER_URL,
);
