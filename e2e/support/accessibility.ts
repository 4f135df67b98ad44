// Checks the current screen with axe-core: text contrast, and a role and a name on every control.
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The rules that also apply to a phone. The others concern HTML documents and keyboard focus. */
const RULE_IDS = [
  'color-contrast',
  'focus-order-semantics',
  'aria-roles',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
];

/** One line per element that breaks a rule. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(RULE_IDS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
