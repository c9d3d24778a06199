import { z } from 'zod';
import { timestampSchema } from '../http/common-schemas.ts';

const MAX_CREDIT_ORDER_MINUTES = 6000;
const MAX_LEDGER_PAGE_SIZE = 100;

export const planSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(['payg', 'subscription']),
    transcribeRatePerMin: z.int(),
    translateRatePerMin: z.int(),
    includedMinutesPerMonth: z.int(),
    monthlyPriceCents: z.int(),
    productId: z.string().nullable(),
  })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof planSchema>;

const chargeSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    projectId: z.uuid().nullable(),
    kind: z.enum(['transcribe', 'translate', 'credit']),
    description: z.string(),
    minutes: z.int(),
    amountCents: z.int(),
    freeMinutesUsed: z.int(),
    status: z.enum(['pending', 'paid', 'refused', 'refunded']),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Charge' });
export type Charge = z.infer<typeof chargeSchema>;

export const quoteSchema = z
  .object({
    minutes: z.int(),
    freeMinutesUsed: z.int(),
    billableMinutes: z.int(),
    planName: z.string(),
    ratePerMin: z.int(),
    totalCents: z.int(),
    balanceUsedCents: z.int(),
    storeChargeCents: z.int().meta({ description: 'The sum of the prices of productIds.' }),
    remainderCents: z.int().meta({ description: 'The part of storeChargeCents kept as balance.' }),
    productIds: z.array(z.string()).meta({ description: 'Store products to buy before paying.' }),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quoteSchema>;

/** The part of a request body that every paid order has. */
export const paymentSchema = z.object({
  orderId: z.uuid().meta({ description: 'Chosen by the client. An order is debited once.' }),
  expectedTotalCents: z.int().nonnegative().meta({ description: 'The total that the user saw.' }),
});
export type Payment = z.infer<typeof paymentSchema>;

export const orderResultSchema = z
  .object({ charges: z.array(chargeSchema) })
  .meta({ id: 'OrderResult' });
export type OrderResult = z.infer<typeof orderResultSchema>;

export const receiptSchema = z
  .object({
    store: z.string(),
    productId: z.string().regex(/^\w+$/),
    proof: z
      .string()
      .min(1)
      .meta({ description: 'An App Store JWS or a Google Play purchase token.' }),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

export const creditOrderSchema = z.object({
  minutes: z.int().min(1).max(MAX_CREDIT_ORDER_MINUTES),
});

export const ledgerQuerySchema = z.object({
  beforeId: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_LEDGER_PAGE_SIZE).default(MAX_LEDGER_PAGE_SIZE),
});
export type LedgerQuery = z.infer<typeof ledgerQuerySchema>;

const ledgerEntrySchema = z
  .object({
    id: z.int(),
    kind: z.enum([
      'free_trial',
      'purchase',
      'store_refund',
      'charge',
      'length_adjustment',
      'refund',
    ]),
    creditMinutes: z.int().meta({ description: 'The signed change to the credit.' }),
    balanceCents: z.int().meta({ description: 'The signed change to the balance.' }),
    charge: chargeSchema.pick({ kind: true, description: true, minutes: true }).nullable(),
    storePriceCents: z.int().meta({ description: 'The list price of a store purchase, or 0.' }),
    planName: z.string().nullable().meta({ description: 'Set for a subscription period.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerPageSchema = z.object({
  entries: z.array(ledgerEntrySchema),
  hasMore: z.boolean(),
});
