/** One kind of event. `on` returns the function that ends the subscription. */
export function createSignal() {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...values) => listeners.forEach((listener) => listener(...values)),
  };
}
