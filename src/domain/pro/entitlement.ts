import * as z from 'zod/v3';

import type { AlarmDraft } from '../alarms/alarm';
import { MISSIONS } from '../missions/missions';
import { dateTimeSchema } from '../time/schemas';
import { DAY } from '../time/units';
import { type Instant, toIso } from '../time/wallClock';

/** From the shortest to the longest. */
export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

/** Something that the store says this user holds now. Google Play gives no expiry. */
export interface Purchase {
  productId: string;
  plan: Plan;
  expiresAt: string | null;
  /** A subscription that will charge again. */
  renews: boolean;
}

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(dateTimeSchema),
  source: z.nullable(z.enum(PLANS)),
  lastCheckedAt: z.nullable(dateTimeSchema),
  /** A subscription that still charges. Buying lifetime doesn't end one. */
  renewingProductId: z.nullable(z.string()),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  source: null,
  lastCheckedAt: null,
  renewingProductId: null,
};

const GRACE = 7 * DAY;

/** Only for a definite answer from the store: an empty list ends Pro. */
export function entitlementFrom(purchases: readonly Purchase[], now: Instant): Entitlement {
  const longest = [...purchases].sort((a, b) => PLANS.indexOf(b.plan) - PLANS.indexOf(a.plan))[0];
  if (!longest) return { ...FREE, lastCheckedAt: toIso(now) };
  return {
    isPro: true,
    productId: longest.productId,
    expiresAt: longest.expiresAt,
    source: longest.plan,
    lastCheckedAt: toIso(now),
    renewingProductId: purchases.find(({ renews }) => renews)?.productId ?? null,
  };
}

/** A check dated in the future came from a wrong clock, and would otherwise put off the next one. */
export const isDueForCheck = ({ lastCheckedAt }: Entitlement, now: Instant): boolean =>
  lastCheckedAt === null || Math.abs(now - Date.parse(lastCheckedAt)) >= GRACE;

export const usesPro = (alarm: AlarmDraft): boolean =>
  MISSIONS[alarm.missionType].proOnly || alarm.smartWakeMinutes !== null || alarm.bedtimeLockAt !== null;

/** An alarm as it will ring. The stored one keeps its Pro choices, which come back on renewal. */
export function asEntitled<A extends AlarmDraft>(alarm: A, isPro: boolean): A {
  if (isPro || !usesPro(alarm)) return alarm;
  return {
    ...alarm,
    ...(MISSIONS[alarm.missionType].proOnly && { missionType: 'pushups', difficulty: 'easy' }),
    smartWakeMinutes: null,
    bedtimeLockAt: null,
  };
}
