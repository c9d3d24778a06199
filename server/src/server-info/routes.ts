import { z } from 'zod';
import { EDITIONS } from '../configuration.ts';
import { definePublicRoute, type Route } from '../http/route.ts';
import { getCapability } from './queries.ts';

const serverInfoSchema = z
  .object({
    edition: z.enum(EDITIONS),
    transcriptionLanguages: z.array(z.string()),
    googleSignInPlatforms: z.array(z.string()),
  })
  .meta({ id: 'ServerInfo' });

export const serverInfoRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/server',
    summary: 'Get the edition and the features of this server',
    response: serverInfoSchema,
    handle: async (_input, { database, edition, googleClient }) => ({
      edition,
      transcriptionLanguages: await getCapability(database, 'transcriptionLanguages'),
      googleSignInPlatforms: googleClient?.platforms ?? [],
    }),
  }),
];
