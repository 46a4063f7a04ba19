import { router } from 'expo-router';
import { SLOTS } from '@/schema/slots';
import { DEMO_CLASS_ID, DEMO_EMAIL } from '../demoLogin';
import { readLatestMail } from './useLatestMail';

const nextFrame = () => new Promise(requestAnimationFrame);

/** Signs in the demo account by its e-mailed code, pairs every sensor, and starts a class. */
export async function startDemo({ auth, studio }) {
  const account = () => auth.store.getState().account;
  if (account() && account().profile.store.getState().user.email !== DEMO_EMAIL) {
    await auth.prepareSignOut();
    await auth.signOut();
  }
  if (!account()) {
    const { requestId } = await auth.requestCode(DEMO_EMAIL);
    const { code } = await readLatestMail(DEMO_EMAIL);
    await auth.verifyCode({ email: DEMO_EMAIL, code, requestId });
  }
  await account().profile.update({ displayName: 'Demo' });
  studio.store.setState({
    manner: 'beginner',
    wornCount: SLOTS.length,
    switchedOff: [],
    playback: null,
  });
  await studio.pairWith(account().kit);
  // The signed-in screens must be there before one of them can open.
  await nextFrame().then(nextFrame);
  router.navigate(`/practice/${DEMO_CLASS_ID}`);
}
