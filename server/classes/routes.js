import * as z from 'zod';
import { isLocked } from '../../src/schema/subscription.js';
import { classDraftSchema } from '../../src/schema/yogaClass.js';
import { cursorSchema, idParamsSchema } from '../http/inputs.js';
import { parseInput } from '../http/parseInput.js';
import { Refusal } from '../http/Refusal.js';
import { deleteCustomClass, saveCustomClass } from './customClasses.js';
import { isPoseId } from './poseLibrary.js';
import { CLASS_CURSOR, findClass, listClasses } from './readClasses.js';

const pageSchema = z.object({ cursor: cursorSchema(CLASS_CURSOR) });

const draftSchema = classDraftSchema.superRefine(({ steps }, context) => {
  steps.forEach(({ poseId }, order) => {
    if (isPoseId(poseId)) return;
    const message = 'Choose a pose from the library.';
    context.addIssue({ code: 'custom', path: ['steps', order, 'poseId'], message });
  });
});

export default async function classRoutes(app, { db, subscriptions }) {
  app.get('/classes', async ({ userId, query }) => {
    const page = await listClasses(db, userId, parseInput(pageSchema, query).cursor);
    const subscription = await subscriptions.statusOf(userId);
    const classes = page.classes.map((yogaClass) =>
      isLocked(yogaClass, subscription) ? { ...yogaClass, steps: [] } : yogaClass,
    );
    return { ...page, classes };
  });

  app.get('/classes/:id', async ({ userId, params }) => {
    const yogaClass = await findClass(db, userId, parseInput(idParamsSchema, params).id);
    if (!yogaClass) throw new Refusal(404, 'notFound', 'This class is no longer available.');
    if (isLocked(yogaClass, await subscriptions.statusOf(userId))) {
      throw new Refusal(403, 'subscriptionRequired', 'This class needs a subscription.');
    }
    return yogaClass;
  });

  app.put('/classes/:id', async ({ userId, params, body }) => {
    const yogaClass = { ...parseInput(idParamsSchema, params), ...parseInput(draftSchema, body) };
    const subscription = await subscriptions.statusOf(userId);
    return saveCustomClass(db, { userId, subscription, yogaClass });
  });

  app.delete('/classes/:id', async ({ userId, params }, reply) => {
    await deleteCustomClass(db, userId, parseInput(idParamsSchema, params).id);
    return reply.code(204).send();
  });
}
