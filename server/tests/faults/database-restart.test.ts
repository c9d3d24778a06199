import type { Response } from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { STAND_IN_ENTRIES, startCluster, type Cluster } from '../support/cluster.ts';
import { disableFault } from '../support/fault-injection.ts';
import { getProject } from '../support/test-client.ts';
import {
  hasPostgresPrograms,
  startPostgresServer,
  type PostgresServer,
} from './support/postgres-server.ts';
import { Scenario, testRecoveredProject } from './support/scenario.ts';

describe.runIf(hasPostgresPrograms())('restarting PostgreSQL during a transcription', () => {
  let postgres: PostgresServer;
  let cluster: Cluster;
  let scenario: Scenario;
  let outageResponses: Record<'health' | 'readiness' | 'account', Response>;

  beforeAll(async () => {
    postgres = await startPostgresServer();
    const environment = { DATABASE_URL: postgres.databaseUrl };
    cluster = await startCluster({
      entries: STAND_IN_ENTRIES,
      processCountPerRole: 2,
      environment,
    });
    scenario = await Scenario.startBlockedTranscription(cluster);
    const { api } = scenario.user;
    await api.patch(`/projects/${scenario.projectId}`).send({ title: 'Renamed' }).expect(200);

    await postgres.crash();

    // The recognition ends during the outage, so its result cannot be saved.
    await disableFault(cluster.storageDirectory, 'recognition-blocked');
    await scenario.waitForWorkerLog('Recognition ended');
    outageResponses = {
      health: await api.get('/health'),
      readiness: await api.get('/ready'),
      account: await api.get('/me'),
    };
    await postgres.start();
  });

  afterAll(async () => {
    await cluster?.stop();
    await postgres.remove();
  });

  it('reports a live process during the outage', () => {
    expect(outageResponses.health.status).toBe(200);
  });

  it('reports that the process is not ready during the outage', () => {
    expect(outageResponses.readiness.status).toBe(503);
  });

  it('rejects requests with status 503 and the cause during the outage', () => {
    expect(outageResponses.account).toMatchObject({
      status: 503,
      body: { error: { code: 'database_unavailable' } },
    });
  });

  it('keeps an acknowledged change', async () => {
    expect((await getProject(scenario.user, scenario.projectId)).title).toBe('Renamed');
  });

  testRecoveredProject(() => scenario);
});
