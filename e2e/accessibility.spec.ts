import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

import { ALL_SCENES } from './scenes/allScenes';
import { openScene, waitForAnimations } from './scenes/scene';
import { expect, test } from './support/fixtures';

const CONTROL_SELECTOR =
  'button, input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="tab"]';

async function listSeriousViolations(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await waitForAnimations(page);
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  if (colorScheme === 'dark') {
    // The themes differ only in color.
    axe.withRules('color-contrast');
  }
  const { violations } = await axe.analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`,
      ),
    );
}

/** Finds and measures the controls in one task, because one that a render removes in between has no size. */
function listSmallControls(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ selector, minSize }) =>
      Array.from(document.querySelectorAll<HTMLElement>(selector))
        .filter((control) =>
          control.checkVisibility({ visibilityProperty: true }),
        )
        .filter((control) => {
          const size = Math.min(control.offsetWidth, control.offsetHeight);
          return size > 0 && size < minSize;
        })
        .map(
          (control) =>
            `small target: ${control.ariaLabel ?? control.textContent}`,
        ),
    { selector: CONTROL_SELECTOR, minSize: MIN_TOUCH_SIZE },
  );
}

for (const scene of ALL_SCENES) {
  test.describe(() => {
    test.use({ expectedConsoleError: scene.expectedConsoleError ?? null });

    test(`${scene.name} has no accessibility finding in either theme`, async ({
      page,
    }) => {
      await openScene(page, scene, {});

      const findings = [
        ...(await listSmallControls(page)),
        ...(await listSeriousViolations(page, 'light')),
        ...(await listSeriousViolations(page, 'dark')),
      ];

      expect(findings).toEqual([]);
    });
  });
}
