/** Makes `inTurn(task)`, which starts each task once those before it have succeeded or failed. */
export function createQueue() {
  let last = Promise.resolve();
  return function inTurn(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
