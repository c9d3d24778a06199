import { orderResultSchema, paymentSchema, quoteSchema } from '../billing/schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { transcriptionOrderSchema } from './schemas.ts';
import { orderTranscriptions, quoteTranscriptions } from './service.ts';

export const transcriptionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/transcriptions/quote',
    summary: 'Price the transcription of draft, failed or ready projects',
    body: transcriptionOrderSchema,
    response: quoteSchema,
    handle: ({ session, body }, dependencies) =>
      quoteTranscriptions(dependencies, session.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/transcriptions',
    summary: 'Pay for transcriptions, each of which starts once its media is uploaded',
    body: transcriptionOrderSchema.extend(paymentSchema.shape),
    response: orderResultSchema,
    handle: ({ session, body }, dependencies) =>
      orderTranscriptions(dependencies, session.userId, body),
  }),
];
