import { format } from 'date-fns/format';
import { isPremium } from '../../schema/subscription.js';
import { Problem } from '../../utils/Problem.js';
import { batchesOf } from '../storage/batches.js';
import { csvFormat, CUES_TABLE, TOTALS_TABLE } from './tables.js';

const JSON_FORMAT = {
  extension: 'json',
  mimeType: 'application/json',
  encode: (sessions) => sessions.map((session) => JSON.stringify(session)).join(',\n'),
  join: (parts) => `{"version":1,"sessions":[\n${parts.join(',\n')}\n]}\n`,
};

const KINDS = {
  totals: { name: 'sessions', isDetailed: false, ...csvFormat(TOTALS_TABLE) },
  cuesCsv: { name: 'cues', isDetailed: true, ...csvFormat(CUES_TABLE) },
  cuesJson: { name: 'cues', isDetailed: true, ...JSON_FORMAT },
};

/** The sessions as pieces of text, oldest first, without ever holding them all in memory. */
async function encodeSessions(sessions, { isDetailed, encode }) {
  const parts = [];
  let hasGaps = false;
  for (const batch of batchesOf([...sessions.store.getState().index].reverse())) {
    const read = isDetailed ? await Promise.all(batch.map(({ id }) => sessions.get(id))) : batch;
    const sound = read.filter(Boolean);
    hasGaps ||= sound.length < read.length;
    if (sound.length > 0) parts.push(encode(sound));
  }
  return { parts, hasGaps };
}

/** Offers the whole history, unsynced sessions included, to the share sheet. */
export async function exportHistory(kindName, { account, shareSheet }) {
  const { sessions, subscription, sync } = account;
  const kind = KINDS[kindName];

  await sync.now();
  if (kind.isDetailed && !isPremium(subscription.store.getState().subscription)) {
    throw new Problem('subscriptionRequired', 'Exporting every cue needs a subscription.');
  }
  const { hasPulled, hasMore } = sessions.pull();
  if (!hasPulled || hasMore) {
    const message =
      'Your history isn’t all on this phone yet. Check your connection and try again.';
    throw new Problem('offline', message);
  }

  let { parts, hasGaps } = await encodeSessions(sessions, kind);
  if (hasGaps) {
    // The server may have a sound copy of a damaged session.
    await sync.changes();
    ({ parts } = await encodeSessions(sessions, kind));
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
