import * as z from 'zod';
import { instantSchema } from './fields.js';
import { LIMITS } from './limits.js';

export const PLANS = ['monthly', 'yearly'];

export const subscriptionSchema = z.object({
  plan: z.enum(PLANS).nullable(),
  status: z.enum(['none', 'active', 'grace', 'expired']),
  expiresAt: instantSchema.nullable(),
});

export const NO_SUBSCRIPTION = { plan: null, status: 'none', expiresAt: null };

export const isPremium = ({ status }) => status === 'active' || status === 'grace';

export const isLocked = (yogaClass, subscription) => yogaClass.premium && !isPremium(subscription);

export const canAddClass = (ownClassCount, subscription) =>
  isPremium(subscription) || ownClassCount < LIMITS.freeCustomClasses;

/** Each plan's id, the same in both stores. */
export const PRODUCT_IDS = {
  monthly: 'plumbline.premium.monthly',
  yearly: 'plumbline.premium.yearly',
};

export const planOf = (productId) => PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
