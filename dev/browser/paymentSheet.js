import { createStore } from 'zustand/vanilla';

/** Stands in for the store's payment sheet. The panel shows its `offer` and calls `offer.answer`. */
export function createPaymentSheet() {
  const store = createStore(() => ({ offer: null }));
  const confirm = (offer) =>
    new Promise((answer) => store.setState({ offer: { ...offer, answer } })).finally(() =>
      store.setState({ offer: null }),
    );
  return { store, confirm };
}
