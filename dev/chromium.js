import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium in CHROMIUM_PATH, or else on the PATH. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium isn’t on the PATH. Name its program in CHROMIUM_PATH.');
  return { executablePath };
}
