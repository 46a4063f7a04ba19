const KEY = 'dev:studio';

/** A reload restarts the app, but the same person is still wearing the same sensors. */
export function rememberChoices(studioStore) {
  studioStore.setState({ ...JSON.parse(localStorage.getItem(KEY)) });
  studioStore.subscribe(({ manner, wornCount }) =>
    localStorage.setItem(KEY, JSON.stringify({ manner, wornCount })),
  );
}
