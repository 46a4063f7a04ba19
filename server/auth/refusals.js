import { Refusal } from '../http/Refusal.js';

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Please sign in again.');

export const accountDeleted = () =>
  new Refusal(401, 'accountDeleted', 'This account has been deleted.');
