// Enough reads at once to keep the native side busy, few enough to keep memory small.
const BATCH_SIZE = 100;

export const batchesOf = (items) =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );
