/**
 * Runs a test server for the app's tests, with routes under /test that arrange data.
 * It sends its URL to the parent process and stops when the parent disconnects.
 */
import express from 'express';
import { insertActiveMember } from '../../dev/ready-project.ts';
import { readSpeechSettings } from '../../src/engines/speech/settings.ts';
import { createWhisperRecognizer } from '../../src/engines/speech/whisper-recognizer.ts';
import { createTranslator } from '../../src/engines/translation/create-translator.ts';
import { readTranslationSettings } from '../../src/engines/translation/settings.ts';
import { createUser, getAccount } from './test-client.ts';
import { getTestMediaPath } from './test-media.ts';
import { startTestServer } from './test-server.ts';

const { environment, realEngines = [] } = JSON.parse(process.argv[2]);
const translationSettings = { ...readTranslationSettings(process.env), isDownloadAllowed: false };
const server = await startTestServer({
  environment,
  recognizer: realEngines.includes('speech')
    ? createWhisperRecognizer(readSpeechSettings(process.env, 'base'))
    : undefined,
  translator: realEngines.includes('translation')
    ? createTranslator(translationSettings)
    : undefined,
});
const { database, edition } = server.dependencies;

server.router
  .use('/test', express.json({ limit: '20mb' }))
  .post('/test/users', async ({ body }, response) => {
    const user = await createUser(server, body.displayName);
    response.json({ token: user.token, user: await getAccount(user), edition });
  })
  .post('/test/projects', async ({ body }, response) => {
    response.json(await server.createReadyProject(body.ownerId, body.options));
  })
  .post('/test/members', async ({ body }, response) => {
    await insertActiveMember(database, body.projectId, body.userId, body.role);
    response.json(null);
  })
  .post('/test/proxy-failure', async ({ body }, response) => {
    await database.query(
      `UPDATE projects SET has_proxy_failed = true, media_info = media_info || '{"formatName": "mxf"}'
       WHERE id = $1`,
      [body.projectId],
    );
    response.json(null);
  })
  .post('/test/media', async ({ body }, response) => {
    response.json(await getTestMediaPath(body));
  })
  .post('/test/mail', ({ body }, response) => {
    response.json(server.mailMessages.filter((message) => message.to === body.to));
  });

process.once('disconnect', () => server.stop().finally(() => process.exit()));
process.send?.(server.url);
