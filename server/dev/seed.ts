import { fileURLToPath } from 'node:url';
import { hash } from '@node-rs/argon2';
import { confirmEmailOwnership } from '../src/auth/email-codes.ts';
import { createAccount } from '../src/auth/service.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { insertActiveMember, insertReadyProject } from './ready-project.ts';
import sampleSegments from './sample/transcript.json' with { type: 'json' };

export const TEST_PASSWORD = 'cuefinch-dev';

/** `role` is the login's role in the sample project. */
export const TEST_LOGINS = [
  { email: 'maya@cuefinch.test', displayName: 'Maya', role: 'owner' },
  { email: 'jonas@cuefinch.test', displayName: 'Jonas', role: 'editor' },
  { email: 'priya@cuefinch.test', displayName: 'Priya', role: 'viewer' },
] as const;

async function createTestLogin(
  dependencies: Dependencies,
  { email, displayName }: (typeof TEST_LOGINS)[number],
): Promise<string> {
  const passwordHash = await hash(TEST_PASSWORD);
  return dependencies.database.runTransaction(async (transaction) => {
    const userId = await createAccount(transaction, dependencies, {
      email,
      displayName,
      passwordHash,
    });
    await confirmEmailOwnership(transaction, userId, email);
    return userId;
  });
}

/** Gives an empty database the test logins and one project, whose picture and voices are synthetic. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  if ((await database.query('SELECT id FROM users LIMIT 1')).length > 0) return;

  const [owner, ...members] = TEST_LOGINS;
  const projectId = await insertReadyProject(
    dependencies,
    await createTestLogin(dependencies, owner),
    {
      title: 'Harbour interview',
      language: 'en',
      mediaPath: fileURLToPath(new URL('sample/harbour-interview.mp4', import.meta.url)),
      segments: sampleSegments,
    },
  );
  for (const member of members) {
    await insertActiveMember(
      database,
      projectId,
      await createTestLogin(dependencies, member),
      member.role,
    );
  }
}
