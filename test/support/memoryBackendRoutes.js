import { classDurationSec } from '../../src/coach/schedule.js';
import { sessionSchema } from '../../src/schema/session.js';
import { canAddClass, isLocked } from '../../src/schema/subscription.js';
import { settingsChangeSchema } from '../../src/schema/user.js';
import { classDraftSchema } from '../../src/schema/yogaClass.js';

export function refuse(status, code, message) {
  throw Object.assign(new Error(message), { status, code });
}

export function parse(schema, body) {
  const { success, data, error } = schema.safeParse(body);
  return success ? data : refuse(400, 'invalid', error.issues[0].message);
}

/** The memory backend's routes for a signed-in caller. */
export function accountRoutes({ poses, classes }) {
  const posesById = Object.fromEntries(poses.map((pose) => [pose.id, pose]));
  const complete = ({ steps, ...given }) => ({
    ...{ description: '', ownerId: null, teacherName: null, premium: false, videoKey: null },
    coverPoseId: steps[0].poseId,
    ...given,
    steps: steps.map((step, order) => ({ note: '', ...step, order })),
    durationSec: classDurationSec(steps, posesById),
    updatedAt: new Date().toISOString(),
  });
  const catalogue = classes.map(complete);
  const visibleTo = (account) => [...catalogue, ...account.classes.values()];
  // A change without a session is a tombstone.
  const lastChange = (account, id) => account.changes.findLast((change) => change.id === id);

  return {
    'GET /profile': ({ account }) => account.user,
    'PATCH /profile': ({ account, body }) =>
      Object.assign(account.user, parse(settingsChangeSchema, body)),
    'GET /subscription': ({ account }) => account.subscription,
    'GET /poses': () => ({ poses }),

    'GET /classes': ({ account }) => ({
      classes: visibleTo(account).map((each) =>
        isLocked(each, account.subscription) ? { ...each, steps: [] } : each,
      ),
      nextCursor: null,
    }),
    'GET /classes/:id'({ account, id }) {
      const found = visibleTo(account).find((each) => each.id === id);
      if (!found) refuse(404, 'notFound', 'This class is no longer available.');
      if (!isLocked(found, account.subscription)) return found;
      return refuse(403, 'subscriptionRequired', 'This class needs a subscription.');
    },
    'PUT /classes/:id'({ account, id, body }) {
      const draft = parse(classDraftSchema, body);
      if (!account.classes.has(id) && !canAddClass(account.classes.size, account.subscription)) {
        refuse(403, 'classLimit', 'Delete a class or subscribe to add more.');
      }
      return account.classes.set(id, complete({ ...draft, id, ownerId: account.user.id })).get(id);
    },
    'DELETE /classes/:id': ({ account, id }) => void account.classes.delete(id),

    'POST /sessions'({ account, body }) {
      const session = parse(sessionSchema, body);
      const known = lastChange(account, session.id);
      if (!known) account.changes.push({ id: session.id, session });
      else if (!known.session) refuse(410, 'sessionDeleted', 'This practice has been deleted.');
      return { id: session.id };
    },
    'GET /sessions'({ account, query }) {
      const from = Number(query.get('cursor'));
      const page = account.changes.slice(from, from + Number(query.get('limit') ?? 100));
      const current = page.filter((change) => change === lastChange(account, change.id));
      return {
        sessions: current.flatMap((change) => change.session ?? []),
        deletedIds: current.filter((change) => !change.session).map((change) => change.id),
        cursor: String(from + page.length),
        hasMore: from + page.length < account.changes.length,
      };
    },
    'DELETE /sessions/:id': ({ account, id }) => void account.changes.push({ id }),
  };
}
