import { expect, pressButton, test } from '../support/fixtures';
import {
  createDriver,
  createTour,
  getFutureDate,
} from '../support/marketplace';
import { createAccount } from '../support/server';

test('a party of 31 is refused, and a party of 4 sees its request accepted live', async ({
  openPhone,
}) => {
  const { account: operator } = await createDriver();
  const tour = await createTour(operator, { seats: 30 });
  const operatorPage = await openPhone(operator);
  await pressButton(operatorPage, 'Tours');
  await pressButton(operatorPage, 'Booking requests');
  const page = await openPhone(await createAccount('Emma Walsh'));
  await pressButton(page, 'Tours');
  await pressButton(page, new RegExp(`^${tour.title}`));
  await pressButton(page, 'Book');
  await page.getByLabel('Pickup point').fill('Port Hercule');

  await page.getByLabel('Party size').fill('31');
  await pressButton(page, 'Request booking');
  await expect(page.getByText('This tour has 30 seats.')).toBeVisible();

  await page.getByLabel('Party size').fill('4');
  await pressButton(page, 'Request booking');
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();

  await pressButton(operatorPage, 'Accept Emma Walsh');
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await expect(page.getByText(`Call ${operator.user.phone}`)).toBeVisible();
});

test('an operator publishes a tour with the picked date', async ({
  openPhone,
}) => {
  const { account: operator } = await createDriver();
  const date = getFutureDate(10);
  const page = await openPhone(operator);
  await pressButton(page, 'Tours');
  await pressButton(page, 'My tours');
  await pressButton(page, 'New tour');
  await page.getByLabel('Title').fill('Hill villages');
  await page.getByLabel('Price').fill('€20 each');
  await pressButton(page, 'Add a date');
  await page.getByLabel('Tour date picker').fill(date);
  await pressButton(page, 'Done');

  await pressButton(page, 'Publish tour');

  await expect(page.getByText('Your offers')).toBeVisible();
  const { data } = await operator.api.get('/tours/mine');
  expect(data.items).toMatchObject([{ title: 'Hill villages', dates: [date] }]);
});
