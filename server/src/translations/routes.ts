import { z } from 'zod';
import { orderResultSchema, paymentSchema, quoteSchema } from '../billing/schemas.ts';
import { languageSchema, projectParamsSchema } from '../http/common-schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { authorizeProject } from '../projects/access.ts';
import { ROW_SCHEMAS } from '../sync/row-schemas.ts';
import { glossaryRoutes } from './glossary/routes.ts';
import { listTranslations } from './queries.ts';
import { refreshRequestSchema, translationOrderSchema } from './schemas.ts';
import {
  listTargetLanguages,
  orderTranslations,
  quoteTranslations,
  refreshTranslation,
} from './service.ts';

export const translationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/translations',
    summary: "List a project's translations, and the languages that it can be translated into",
    params: projectParamsSchema,
    response: z.object({
      translations: z.array(ROW_SCHEMAS.translations),
      targetLanguages: z.array(z.string()),
    }),
    async handle({ session, params }, { database }) {
      const project = await authorizeProject(database, session.userId, params.projectId, 'read');
      return {
        translations: await listTranslations(database, project.id),
        targetLanguages: await listTargetLanguages(database, project),
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/translations/quote',
    summary: 'Price the translation of a ready project',
    params: projectParamsSchema,
    body: translationOrderSchema,
    response: quoteSchema,
    handle: ({ session, params, body }, dependencies) =>
      quoteTranslations(dependencies, session.userId, { ...params, ...body }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/translations',
    summary: 'Pay for translations, and start one job for each language',
    params: projectParamsSchema,
    body: translationOrderSchema.extend(paymentSchema.shape),
    response: orderResultSchema,
    handle: ({ session, params, body }, dependencies) =>
      orderTranslations(dependencies, session.userId, { ...params, ...body }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/translations/{language}/refresh',
    summary: 'Translate the outdated sentences and cues again, free of charge',
    params: projectParamsSchema.extend({ language: languageSchema }),
    body: refreshRequestSchema,
    handle: ({ session, params, body }, dependencies) =>
      refreshTranslation(dependencies, session.userId, { ...params, ...body }),
  }),
  ...glossaryRoutes,
];
