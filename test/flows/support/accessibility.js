import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'role-img-alt',
  'aria-input-field-name',
  'aria-toggle-field-name',
];

/** Runs in the page. A partly transparent element would fail the contrast rule. */
function finishAnimations() {
  for (const animation of document.getAnimations()) {
    if (animation.effect.getTiming().iterations === 1) animation.finish();
  }
}

/** Runs in the page. Returns controls under 44 px, and text that overflows the viewport. */
function findLayoutViolations() {
  const MIN_TARGET_PX = 44;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=radio], [role=tab], [role=switch], [role=slider]';

  function queryVisible(selector) {
    const elements = [...document.querySelectorAll(`body > div :is(${selector})`)];
    return elements.filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  }

  const smallControls = queryVisible(CONTROL_SELECTOR).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_PX;
  });
  const overflowingText = queryVisible('[dir=auto]').filter(
    (element) => element.getBoundingClientRect().right > innerWidth,
  );
  return [...smallControls, ...overflowingText].map(
    (element) => element.ariaLabel ?? element.textContent,
  );
}

/** Waits for `locator`, then checks the screen's contrast, labels, touch targets and overflow. */
export async function expectAccessible(user, locator) {
  const { page } = user;
  await user.waitUntilVisible(locator);
  await page.evaluate(finishAnimations);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#dev-panel')
    .withRules(AXE_RULES)
    .analyze();
  const axeViolations = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(axeViolations, String(locator)).toEqual([]);
  expect.soft(await page.evaluate(findLayoutViolations), String(locator)).toEqual([]);
}
