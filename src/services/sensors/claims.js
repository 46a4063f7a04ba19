// Long enough to go from pairing to a class without connecting again.
const GRACE_MS = 20_000;

/** Who needs which sensors. The radio sleeps once nobody has needed it for a short while. */
export function createClaims({ sensors, links }) {
  // Newest first: the screen in front decides the order of connecting.
  let claims = [];
  let awake = false;
  let isSuspended = false;

  const idsOf = (some) => some.flatMap((claim) => claim.ids());

  function refresh() {
    const active = claims.filter((claim) => !claim.expiry);
    // A released claim keeps the links that are up, and makes no new ones.
    const lingering = idsOf(claims).filter(sensors.isConnected);
    const ids = [...new Set([...idsOf(active), ...lingering])];
    links.want(isSuspended ? [] : ids);
    const needed = ids.length > 0 || active.some((claim) => claim.scans);
    if (needed === awake) return;
    awake = needed;
    if (needed) sensors.wake();
    else sensors.sleep();
  }

  /** Asks for permission again if it was refused, and cuts every back-off short. */
  function retry() {
    if (awake && sensors.store.getState().radio !== 'ready') sensors.wake();
    links.retryNow();
  }

  /** `ids()` gives the wanted sensors in order, whenever asked. Returns the release. */
  function add(ids, { scans = false } = {}) {
    const claim = { ids, scans, expiry: null };
    claims = [claim, ...claims];
    refresh();
    retry();
    return () => {
      if (claim.expiry || !claims.includes(claim)) return;
      claim.expiry = setTimeout(() => {
        claims = claims.filter((other) => other !== claim);
        refresh();
      }, GRACE_MS);
      refresh();
    };
  }

  /** Timers stop in the background, so links are closed at once to save the sensors' batteries. */
  function setSuspended(value) {
    isSuspended = value;
    refresh();
  }

  const stopWatching = sensors.onDrop(refresh);

  function close() {
    stopWatching();
    claims.forEach((claim) => clearTimeout(claim.expiry));
    claims = [];
    refresh();
  }

  return { add, refresh, retry, setSuspended, close };
}
