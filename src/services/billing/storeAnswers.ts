import * as z from 'zod/v3';

export const storeProductSchema = z.object({
  id: z.string(),
  displayPrice: z.string(),
  price: z.number(),
  periodMonths: z.optional(z.number()),
});
export type StoreProduct = z.infer<typeof storeProductSchema>;

/** A StoreKit transaction or a Google Play purchase. */
export const storeOrderSchema = z.object({
  token: z.string(),
  productId: z.string(),
  state: z.enum(['paid', 'pending', 'ended', 'unverified']),
  /** Finished, in Apple's word; acknowledged, in Google's. */
  finished: z.boolean(),
  renews: z.boolean(),
  expiresAt: z.optional(z.number()),
});
export type StoreOrder = z.infer<typeof storeOrderSchema>;

export const checkoutSchema = z.object({
  status: z.enum(['purchased', 'pending', 'cancelled', 'refused']),
  orders: z.array(storeOrderSchema),
});
export type Checkout = z.infer<typeof checkoutSchema>;
