import { signedOut } from '../../api/accountApi.js';
import { Problem } from '../../utils/Problem.js';

const KEY_PREFIX = 'plumbline:v1';

// Android accepts a value that overflows its 2 MB cursor window, and can then never read it.
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

const READ_FAILED = 'Plumbline couldn’t read what is saved on this phone. Please try again.';
const WRITE_FAILED = 'This phone couldn’t save that. Free up some storage space and try again.';

function encode(value) {
  const text = JSON.stringify(value);
  const mayOverflow = text.length * MAX_BYTES_PER_CHARACTER > MAX_VALUE_BYTES;
  if (mayOverflow && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new Problem('tooLarge', 'That is too large to save on this phone.');
  }
  return text;
}

function decode(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

const failingWith = (message) => (cause) => {
  throw new Problem('storage', message, { cause });
};

/** Named JSON records in AsyncStorage, apart from those of every other scope. */
function openRecords(deviceStorage, scope) {
  const keyOf = (name) => `${KEY_PREFIX}:${scope}:${name}`;
  const changesUnderWay = new Set();
  let isClosed = false;

  async function change(method, items) {
    if (isClosed) throw signedOut();
    // AsyncStorage refuses an empty list.
    if (items.length === 0) return;
    const done = deviceStorage[method](items).catch(failingWith(WRITE_FAILED));
    changesUnderWay.add(done);
    await done.finally(() => changesUnderWay.delete(done));
  }

  const toPair = ([name, value]) => [keyOf(name), encode(value)];
  const writeAll = async (entries) => change('multiSet', entries.map(toPair));
  const removeAll = (names) => change('multiRemove', names.map(keyOf));

  return {
    /** Null when the record is missing or damaged. Rejects when the phone can't read at all. */
    async read(name, schema) {
      const text = await deviceStorage.getItem(keyOf(name)).catch(failingWith(READ_FAILED));
      return text ? decode(text, schema) : null;
    },
    async names() {
      const keys = await deviceStorage.getAllKeys().catch(failingWith(READ_FAILED));
      return suffixesAfter(keyOf(''), keys);
    },
    write: (name, value) => writeAll([[name, value]]),
    remove: (name) => removeAll([name]),
    writeAll,
    removeAll,
    /** Once this resolves, nothing more reaches the phone's storage. */
    async close() {
      isClosed = true;
      await Promise.allSettled([...changesUnderWay]);
    },
  };
}

/** What follows `prefix` in each name that starts with it. */
export const suffixesAfter = (prefix, names) =>
  names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));

export const openDeviceRecords = (deviceStorage) => openRecords(deviceStorage, 'device');

export const openAccountRecords = (deviceStorage, userId) =>
  openRecords(deviceStorage, `account:${userId}`);
