import { z } from 'zod';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { listLedgerEntries } from './account-queries.ts';
import { orderCredit, quoteCredit } from './credit.ts';
import { listPlans } from './plan-queries.ts';
import { handleAppStoreNotification, redeemReceipt } from './purchases.ts';
import {
  creditOrderSchema,
  ledgerPageSchema,
  ledgerQuerySchema,
  orderResultSchema,
  paymentSchema,
  planSchema,
  quoteSchema,
  receiptSchema,
} from './schemas.ts';

export const billingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/plans',
    summary: 'List the plans',
    response: z.array(planSchema),
    handle: (_input, { database }) => listPlans(database),
  }),
  defineRoute({
    method: 'get',
    path: '/me/ledger',
    summary: 'List the purchases, charges and refunds, newest first',
    query: ledgerQuerySchema,
    response: ledgerPageSchema,
    async handle({ session, query: { beforeId, limit } }, { database }) {
      const entries = await listLedgerEntries(database, session.userId, {
        beforeId,
        limit: limit + 1,
      });
      return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/credit/quote',
    summary: 'Price credit minutes',
    body: creditOrderSchema,
    response: quoteSchema,
    handle: ({ session, body }, dependencies) =>
      quoteCredit(dependencies, session.userId, body.minutes),
  }),
  defineRoute({
    method: 'post',
    path: '/credit',
    summary: 'Buy credit minutes with the balance',
    body: creditOrderSchema.extend(paymentSchema.shape),
    response: orderResultSchema,
    handle: ({ session, body }, dependencies) => orderCredit(dependencies, session.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/purchases',
    summary: 'Credit a store purchase to the account',
    body: receiptSchema,
    handle: ({ session, body }, dependencies) => redeemReceipt(dependencies, session.userId, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/purchases/app-store-notifications',
    summary: 'Receive an App Store Server Notification (version 2)',
    body: z.object({ signedPayload: z.string() }),
    rawResponse: { status: 200, description: 'The notification is recorded' },
    async handle({ body, response }, dependencies) {
      await handleAppStoreNotification(dependencies, body.signedPayload);
      response.sendStatus(200);
    },
  }),
];
