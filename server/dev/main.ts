import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { MailMessage } from '../src/mail/mailer.ts';
import { runUntilSignal } from '../src/process-lifecycle.ts';
import { DEFAULT_DATABASE_URL } from './database.ts';
import { startDevServer } from './dev-server.ts';
import { createDevEngines } from './engines.ts';
import { seedDatabase, TEST_LOGINS, TEST_PASSWORD } from './seed.ts';

/** Returns the address by which a phone on the same network reaches this computer. */
function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

function printMail({ to, subject, text }: MailMessage): void {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}\n`);
}

await runUntilSignal(async () => {
  const server = await startDevServer({
    environment: {
      DATABASE_URL: DEFAULT_DATABASE_URL,
      STORAGE_DIRECTORY: fileURLToPath(new URL('../.data/storage', import.meta.url)),
      LOG_LEVEL: 'warn',
      LOG_ERROR_MESSAGES: 'true',
      ...process.env,
    },
    engines: await createDevEngines(process.env),
    host: '0.0.0.0',
    port: Number(process.env.PORT ?? 4000),
    publicHostname: findNetworkAddress(),
    onMail: printMail,
  });
  await seedDatabase(server.dependencies);

  console.log(`API: ${server.url}\nTest logins, with password ${TEST_PASSWORD}:`);
  for (const { email, role } of TEST_LOGINS) console.log(`  ${email} (${role})`);
  process.send?.('ready');
  return () => server.stop();
});
