import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { authenticateRequest } from '../../src/auth/sessions.ts';
import type { Route } from '../../src/http/route.ts';
import { signPath } from '../../src/http/signed-urls.ts';
import { routes } from '../../src/routes.ts';
import { getMembershipPath } from '../members/support.ts';
import { fillPath, formatRoute } from '../support/route-paths.ts';
import { createMember, createUser, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  PROJECT_ROUTES,
  ROUTES_WITHOUT_PROJECT,
  type ProjectRoute,
  type RequestContext,
  type RequestParts,
} from './route-table.ts';

const server = await startTestServer();
afterAll(() => server.stop());

interface PreparedRequest extends Omit<RequestParts, 'params'> {
  method: Route['method'];
  url: string;
  token?: string;
}

/** Builds the request with the sender's bearer token or, for a file route, URL signature. */
async function prepareRequest(
  { route, buildRequest }: ProjectRoute,
  context: RequestContext,
  { token }: TestUser,
): Promise<PreparedRequest> {
  const [{ method, path, requiresSession }] = routes.filter((item) => formatRoute(item) === route);
  const { params, ...parts } = (await buildRequest?.(context)) ?? {};
  const url = fillPath(path, { projectId: context.projectId, ...params });
  if (requiresSession) return { ...parts, method, url, token };
  const session = await authenticateRequest(server.dependencies.database, `Bearer ${token}`);
  return { ...parts, method, url: signPath(session, url) };
}

function removeCredentials(request: PreparedRequest): PreparedRequest {
  const url = request.url.replace(/signature=\w+/, `signature=${'0'.repeat(64)}`);
  return { ...request, url, token: undefined };
}

/**
 * The viewer and the revoked member are editors until their requests are prepared, so that the
 * test also covers an export or a signed URL that was obtained before the role changed.
 */
async function prepareRequests(projectRoute: ProjectRoute) {
  const owner = await createUser(server);
  const projectId = await server.createReadyProject(owner.id, {
    mediaPath: await getTestMediaPath(),
  });
  const editor = await createMember(server, projectId, 'editor');
  const viewer = await createMember(server, projectId, 'editor');
  const revokedMember = await createMember(server, projectId, 'editor');
  const prepareFor = (sender: TestUser, author = sender) =>
    prepareRequest(projectRoute, { projectId, owner, author }, sender);

  const requests = {
    nonMember: await prepareFor(await createUser(server), owner),
    revokedMember: await prepareFor(revokedMember),
    viewer: await prepareFor(viewer),
    editor: await prepareFor(editor),
    owner: await prepareFor(owner),
  };

  const viewerPath = await getMembershipPath(owner, projectId, viewer.email);
  await owner.api.patch(viewerPath).send({ role: 'viewer' }).expect(204);
  await owner.api
    .delete(await getMembershipPath(owner, projectId, revokedMember.email))
    .expect(204);
  return requests;
}

async function fetchStatus({ method, url, token, query = {}, body }: PreparedRequest) {
  const request = supertest(server.url)[method](url).query(query);
  if (token) request.auth(token, { type: 'bearer' });
  if (Buffer.isBuffer(body)) request.type('application/octet-stream');
  return (await request.send(body)).status;
}

it('lists every route either as a project route or as a route without a project', () => {
  const listedRoutes = [...PROJECT_ROUTES.map(({ route }) => route), ...ROUTES_WITHOUT_PROJECT];

  expect(listedRoutes.sort()).toEqual(routes.map(formatRoute).sort());
});

it.each(PROJECT_ROUTES.map((item) => [item.route, item] as const))(
  'enforces the roles on %s',
  async (_route, projectRoute) => {
    const requests = await prepareRequests(projectRoute);

    // The owner goes last, because the owner's request can delete the project.
    const statuses = {
      noToken: await fetchStatus(removeCredentials(requests.owner)),
      nonMember: await fetchStatus(requests.nonMember),
      revokedMember: await fetchStatus(requests.revokedMember),
      viewer: await fetchStatus(requests.viewer),
      editor: await fetchStatus(requests.editor),
      owner: await fetchStatus(requests.owner),
    };

    const [owner, editor, viewer] = projectRoute.statuses;
    expect(statuses).toEqual({
      noToken: 401,
      nonMember: 404,
      revokedMember: 404,
      viewer,
      editor,
      owner,
    });
  },
);
