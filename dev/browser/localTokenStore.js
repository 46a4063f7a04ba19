const KEY = 'dev:tokens';

/** Stands in for the phone's secure store. */
export const localTokenStore = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (value) => localStorage.setItem(KEY, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(KEY),
};
