import { callApi } from '../support/api.js';
import { createCampaign, rejectSubmission, signUpEarner, submitProof } from '../support/campaigns.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { addPhotos } from '../support/uploads.js';
import { signUpUser } from '../support/users.js';

async function createParties() {
  const [advertiser, earner] = await Promise.all([signUpUser(), signUpEarner({ name: 'Musa Example' })]);
  return { advertiser, earner, campaign: await createCampaign(advertiser) };
}

test('acceptance 04: an approved proof pays the earner, notifies them and is counted', async ({ openApp }) => {
  const { advertiser, earner, campaign } = await createParties();
  const earnerPage = await openApp({ user: earner, path: `/tasks/${campaign.id}` });
  await pressButton(earnerPage, 'Submit proof');
  await addPhotos(earnerPage, 'Screenshot', 2);
  await getField(earnerPage, 'Your Instagram username').fill('@musa_example');
  await pressButton(earnerPage, 'Send proof');
  await expect(getVisibleText(earnerPage, 'Waiting for the advertiser')).toBeVisible();

  const advertiserPage = await openApp({ user: advertiser, path: `/campaigns/${campaign.id}` });
  await expect(getVisibleText(advertiserPage, '@musa_example')).toBeVisible();
  await pressButton(advertiserPage, 'Approve');

  await expect(advertiserPage.getByRole('progressbar', { name: 'Approved' })).toHaveAttribute('aria-valuenow', '10');
  await expect(getVisibleText(earnerPage, '₦50 was paid into your wallet.')).toBeVisible();
  expect((await callApi(advertiser, 'GET', `/campaigns/${campaign.id}`)).approvedCount).toBe(1);
  expect((await callApi(earner, 'GET', '/wallet')).balanceKobo).toBe(5000);
  expect((await callApi(earner, 'GET', '/notifications')).items[0].kind).toBe('task_approved');
  await earnerPage.goto(`${process.env.APP_URL}/notifications`);
  await expect(getVisibleText(earnerPage, '₦50 for Follow on Instagram is in your wallet.')).toBeVisible();
});

test('acceptance 05: after two rejections Submit is disabled and the reason is shown', async ({ openApp }) => {
  const { advertiser, earner, campaign } = await createParties();
  await rejectSubmission(advertiser, await submitProof(earner, campaign));
  await rejectSubmission(advertiser, await submitProof(earner, campaign), 'You are still not following');

  const page = await openApp({ user: earner, path: `/tasks/${campaign.id}` });

  await expect(getVisibleText(page, 'Your proof was rejected twice, so you can’t submit again.')).toBeVisible();
  await expect(getVisibleText(page, 'Reason: You are still not following')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit proof' })).toBeDisabled();
});

test('a reserved task and its proof draft survive a restart', async ({ openApp }) => {
  const { earner, campaign } = await createParties();
  const page = await openApp({ user: earner, path: `/tasks/${campaign.id}` });
  await pressButton(page, 'Open');
  await expect(getVisibleText(page, /Your slot is saved for \d+ minutes/)).toBeVisible();
  await pressButton(page, 'Submit proof');
  await addPhotos(page, 'Screenshot');
  await getField(page, 'Note').fill('Followed from my main account');

  await page.goto(process.env.APP_URL);
  await pressButton(page, /Continue your task/);
  await pressButton(page, 'Submit proof');
  await expect(getField(page, 'Note')).toHaveValue('Followed from my main account');
  await pressButton(page, 'Send proof');

  await expect(getVisibleText(page, 'Waiting for the advertiser')).toBeVisible();
});

test('a proof rejected with a preset reason is resubmitted from My tasks', async ({ openApp }) => {
  const { advertiser, earner, campaign } = await createParties();
  await submitProof(earner, campaign);
  const advertiserPage = await openApp({ user: advertiser, path: `/campaigns/${campaign.id}` });
  await pressButton(advertiserPage, 'Reject');
  await pressButton(advertiserPage, 'Wrong page');
  await pressButton(advertiserPage, 'Reject proof');
  await expect(getVisibleText(advertiserPage, 'No proofs waiting')).toBeVisible();

  const page = await openApp({ user: earner, path: '/my-tasks' });
  await pressButton(page, /The screenshot shows another page or post/);
  await pressButton(page, 'Resubmit proof');
  await addPhotos(page, 'Screenshot');
  await pressButton(page, 'Send proof');

  await expect(getVisibleText(page, 'Proof sent again')).toBeVisible();
});
