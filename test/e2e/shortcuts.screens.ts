import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

const PLATFORMS = [
  { platform: 'ios', scenario: 'empty' },
  { platform: 'android', scenario: 'android-shortcuts' },
];

for (const { platform, scenario } of PLATFORMS) {
  test(`Shortcuts help for ${platform}`, async ({ page }) => {
    await openScenario(page, scenario, '/settings/shortcuts');
    await expect(page.getByText('Keep a moment without opening the app')).toBeVisible();
    await captureScreen(page, `shortcuts-${platform}`);

    await page
      .getByText('The watch saves your default clip length.')
      .evaluate((element) => element.scrollIntoView());
    await captureScreen(page, `shortcuts-${platform}-end`, { hasSizeVariants: platform === 'ios' });
  });
}
