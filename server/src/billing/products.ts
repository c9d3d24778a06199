/** The stores sell `balance_001` to `balance_100`, each worth that many dollars. */
const MAX_PRODUCT_DOLLARS = 100;
const BALANCE_PRODUCT_PATTERN = /^balance_(\d{3})$/;

export const CENTS_PER_DOLLAR = 100;

/** Returns the fewest products whose values add up to `dollars`. */
export function listBalanceProductIds(dollars: number): string[] {
  const productIds: string[] = [];
  for (let remaining = dollars; remaining > 0; remaining -= MAX_PRODUCT_DOLLARS) {
    const productDollars = Math.min(remaining, MAX_PRODUCT_DOLLARS);
    productIds.push(`balance_${String(productDollars).padStart(3, '0')}`);
  }
  return productIds;
}

/** Returns the value of a balance product, or null if `productId` is not one. */
export function getBalanceProductCents(productId: string): number | null {
  const dollars = Number(BALANCE_PRODUCT_PATTERN.exec(productId)?.[1]);
  return dollars >= 1 && dollars <= MAX_PRODUCT_DOLLARS ? dollars * CENTS_PER_DOLLAR : null;
}
