import AxeBuilder from '@axe-core/playwright';
import { createTranslator } from '@/locales/translator';
import { expect, test } from '../common/fixtures';
import { openScreenState, SCREEN_STATES } from '../common/screen-states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab', 'textbox'];
const MIN_TARGET_POINTS = 44;

// The smallest supported screen, in the language with the longest strings.
test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

async function findViolations(page, colorScheme) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function measureControls(page) {
    const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
        all.or(next)
    );
    return controls.evaluateAll((elements) =>
        elements.map((element) => {
            // A system switch has a fixed size, so its touch target is the pressable row around it.
            const target = element.matches('input[role=switch]')
                ? element.closest('[tabindex]')
                : element;
            return {
                name: element.ariaLabel ?? element.textContent,
                shortSide: Math.min(target.offsetWidth, target.offsetHeight),
            };
        })
    );
}

for (const state of SCREEN_STATES) {
    test.describe(state.name, () => {
        test.beforeEach(({ app, page, touch }) =>
            openScreenState(state, { app, page, touch, t: createTranslator('de') })
        );

        test('has no axe violation in light or dark', async ({ page }) => {
            expect(await findViolations(page, 'light')).toEqual([]);
            expect(await findViolations(page, 'dark')).toEqual([]);
        });

        test('has no control under 44 points', async ({ page }) => {
            const controls = await measureControls(page);
            expect(controls).not.toHaveLength(0);
            expect(controls.filter(({ shortSide }) => shortSide < MIN_TARGET_POINTS)).toEqual([]);
        });
    });
}
