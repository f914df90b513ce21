import { AxeBuilder } from '@axe-core/playwright';

const MIN_TOUCH_TARGET_PX = 48;

// A native scroll view needs no keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** WCAG 2.1 A and AA: roles, labels and contrast. */
async function listWcagViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

function listSmallTouchTargets(page) {
  return page
    .locator('[role=button], [role=tab], [role=radio], [role=checkbox]')
    .evaluateAll(
      (controls, minSizePx) =>
        controls
          .filter(
            (control) =>
              control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < minSizePx,
          )
          .map(
            (control) =>
              `touch-target: "${control.ariaLabel ?? control.textContent}" is ${control.offsetWidth} × ${control.offsetHeight}`,
          ),
      MIN_TOUCH_TARGET_PX,
    );
}

export async function listAccessibilityViolations(page) {
  return [...(await listWcagViolations(page)), ...(await listSmallTouchTargets(page))];
}
