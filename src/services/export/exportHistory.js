import { format } from 'date-fns/format';
import { isPremium } from '../../schema/subscription.js';
import { Problem } from '../../utils/Problem.js';
import { batchesOf } from '../storage/batches.js';
import { csvFormat, CUES_TABLE, TOTALS_TABLE } from './tables.js';

const JSON_FORMAT = {
  extension: 'json',
  mimeType: 'application/json',
  encode: (session) => JSON.stringify(session),
  join: (parts) => `{"version":1,"sessions":[\n${parts.join(',\n')}\n]}\n`,
};

const KINDS = {
  totals: { name: 'sessions', isDetailed: false, ...csvFormat(TOTALS_TABLE) },
  cuesCsv: { name: 'cues', isDetailed: true, ...csvFormat(CUES_TABLE) },
  cuesJson: { name: 'cues', isDetailed: true, ...JSON_FORMAT },
};

/** Each session as text, oldest first. Null stands for a damaged one. */
async function encodeSessions(sessions, { isDetailed, encode }) {
  const entries = [...sessions.store.getState().index].reverse();
  if (!isDetailed) return entries.map(encode);
  const parts = [];
  for (const batch of batchesOf(entries)) {
    const read = await Promise.all(batch.map((entry) => sessions.get(entry.id)));
    parts.push(...read.map((session) => session && encode(session)));
  }
  return parts;
}

/** Offers the whole history, unsynced sessions included, to the share sheet. */
export async function exportHistory(kindName, { account, shareSheet }) {
  const { sessions, subscription, sync } = account;
  const kind = KINDS[kindName];

  await sync.now();
  if (kind.isDetailed && !isPremium(subscription.store.getState().subscription)) {
    throw new Problem('subscriptionRequired', 'Exporting every cue needs a subscription.');
  }
  if (!sync.store.getState().hasPulled) {
    const message =
      'Your history isn’t all on this phone yet. Check your connection and try again.';
    throw new Problem('offline', message);
  }

  let parts = await encodeSessions(sessions, kind);
  if (parts.includes(null)) {
    // The server may have a sound copy.
    await sync.changes();
    parts = (await encodeSessions(sessions, kind)).filter(Boolean);
  }
  if (parts.length === 0) {
    throw new Problem(
      'nothingToExport',
      'There is nothing to export yet. Finish a practice first.',
    );
  }

  const fileName = `plumbline-${kind.name}-${format(new Date(), 'yyyy-MM-dd')}.${kind.extension}`;
  try {
    await shareSheet.share({ fileName, mimeType: kind.mimeType, text: kind.join(parts) });
  } catch (cause) {
    const message = 'The export couldn’t be shared. Check your free storage space and try again.';
    throw new Problem('shareFailed', message, { cause });
  }
}
