import { startScratchStack } from './scratchStack.js';

export default async function globalSetup() {
  const { url, close } = await startScratchStack();
  process.env.PLUMBLINE_URL = url;
  return close;
}
