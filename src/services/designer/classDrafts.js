import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { unfinishedClassSchema } from '../../schema/forms.js';
import { NAMES } from '../storage/names.js';

const draftsSchema = z.record(z.string(), unfinishedClassSchema);

/** Edits that have not been saved to the server, by class id, kept on the phone as they are typed. */
export async function openClassDrafts(storage) {
  const stored = await storage.read(NAMES.classDrafts, draftsSchema);
  const store = createStore(() => ({ byId: stored ?? {} }));

  function set(byId) {
    store.setState({ byId });
    return storage.write(NAMES.classDrafts, byId);
  }

  return {
    store,
    keep: (id, form) => set({ ...store.getState().byId, [id]: unfinishedClassSchema.parse(form) }),
    discard(id) {
      const { [id]: _discarded, ...others } = store.getState().byId;
      return set(others);
    },
  };
}
