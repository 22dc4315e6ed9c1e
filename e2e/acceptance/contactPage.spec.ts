import {
  createTravellerWithContact,
  OSTENDE_AVENUE,
} from '../support/contactPage';
import { expect, pressButton, test } from '../support/fixtures';
import { waitForServer } from '../support/server';

test.beforeEach(() => waitForServer());

async function raiseSos() {
  const { api, waitForLink } = await createTravellerWithContact();
  const { data: alert } = await api.post('/panic-alerts', OSTENDE_AVENUE);
  return {
    api,
    alertUrl: `/panic-alerts/${alert.id}`,
    linkUrl: await waitForLink(),
  };
}

test('an open page loses its map when the traveller is safe', async ({
  page,
}) => {
  const { api, alertUrl, linkUrl } = await raiseSos();
  await page.goto(linkUrl);
  await expect(page.getByText('CL', { exact: true })).toBeVisible();

  await api.post(`${alertUrl}/resolve`);

  await expect(page.getByRole('heading')).toContainText('is safe');
  await expect(page.locator('#map')).toBeHidden();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('"I’m on it" reaches the traveller', async ({ page }) => {
    const { api, alertUrl, linkUrl } = await raiseSos();
    await page.goto(linkUrl);

    await pressButton(page, 'I’m on it');

    await expect(page.getByText('You’re on it')).toBeVisible();
    const { data: alert } = await api.get(alertUrl);
    expect(alert.recipients[0].acknowledgedAt).not.toBeNull();
  });
});
