import type { Queryable } from '../database/database.ts';
import type { Plan } from './schemas.ts';

export function listPlans(database: Queryable): Promise<Plan[]> {
  return database.query('SELECT * FROM plans ORDER BY monthly_price_cents');
}

/** Returns the highest-priced plan with a paid period that has not ended, or pay-as-you-go. */
export async function getUserPlan(
  database: Queryable,
  userId: string,
): Promise<{ plan: Plan; expiresAt: string | null }> {
  const [{ expiresAt, ...plan }] = await database.query<Plan & { expiresAt: string | null }>(
    `SELECT plans.*, expires_at FROM plans
     LEFT JOIN purchases ON purchases.product_id = plans.product_id
       AND user_id = $1 AND expires_at > now() AND NOT is_refunded
     WHERE kind = 'payg' OR expires_at IS NOT NULL
     ORDER BY monthly_price_cents DESC, expires_at DESC LIMIT 1`,
    [userId],
  );
  return { plan, expiresAt };
}
