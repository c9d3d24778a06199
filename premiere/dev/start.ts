/** `npm run dev:premiere`: previews the panel in a browser, against the server of `npm run dev`. */
import { resolve } from 'node:path';
import { servePanel } from './servePanel.ts';

void servePanel({
  port: Number(process.env.PANEL_PORT ?? '8082'),
  outputDirectory: resolve(__dirname, '../dist/preview'),
  defaultServerUrl: `http://localhost:${process.env.PORT ?? '4000'}`,
}).then(({ url }) => console.log(`Panel preview: ${url} (needs \`npm run dev\` to be running)`));
