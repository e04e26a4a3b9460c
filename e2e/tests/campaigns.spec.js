import { callApi } from '../support/api.js';
import { createCampaign, fillCampaignForm, generateHandle, signUpEarner, submitProof } from '../support/campaigns.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { signUpUser } from '../support/users.js';
import { fundWallet, openCheckout } from '../support/wallet.js';

async function openOverBudgetCampaign(openApp) {
  const advertiser = await signUpUser();
  await fundWallet(advertiser, 100_000);
  const page = await openApp({ user: advertiser, path: '/advertise' });
  await fillCampaignForm(page, { link: `instagram.com/${generateHandle()}`, reward: '50', quantity: '20' });
  await pressButton(page, 'Continue');
  return { advertiser, page };
}

test('acceptance 03: a ₦1,100 campaign is refused with a ₦1,000 balance', async ({ openApp }) => {
  const { advertiser, page } = await openOverBudgetCampaign(openApp);

  await expect(getVisibleText(page, 'Your balance is too low')).toBeVisible();
  await expect(getVisibleText(page, 'Add ₦100 to start this campaign')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pay / })).toHaveCount(0);
  const body = { platform: 'x', action: 'follow', targetUrl: 'x.com/demo_shop', rewardKobo: 5000, quantity: 20 };
  await expect(callApi(advertiser, 'POST', '/campaigns', body)).rejects.toThrow('insufficient_balance');
  expect((await callApi(advertiser, 'GET', '/campaigns')).items).toEqual([]);
  expect((await callApi(advertiser, 'GET', '/wallet')).balanceKobo).toBe(100_000);
});

test('a short balance leads to Fund and back to the filled form', async ({ openApp }) => {
  const { advertiser, page } = await openOverBudgetCampaign(openApp);

  await pressButton(page, 'Add ₦100');
  await pressButton(await openCheckout(page, 'Continue to Paystack'), 'Pay ₦100');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Pay ₦1,100');

  await expect(getVisibleText(page, 'of 20 approved')).toBeVisible();
  expect((await callApi(advertiser, 'GET', '/wallet')).balanceKobo).toBe(0);
});

test('pasted share text for another platform switches the platform and says so', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/advertise' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, 'Instagram');
  await page.evaluate(() => navigator.clipboard.writeText('Watch this! https://youtu.be/dEmO0000001?si=a #new'));

  await pressButton(page, 'Paste');

  await expect(getVisibleText(page, 'That link is on YouTube, so we switched from Instagram.')).toBeVisible();
  await expect(getVisibleText(page, 'youtube.com/watch?v=dEmO0000001')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('a campaign draft survives a restart', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser(), path: '/advertise' });
  await fillCampaignForm(page, { link: 'tiktok.com/@demo_shop', action: 'Like', reward: '35', quantity: '1,000' });

  await page.goto(`${process.env.APP_URL}/advertise`);

  await expect(getField(page, 'Link to your page or post')).toHaveValue('tiktok.com/@demo_shop');
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Likes for tiktok.com/@demo_shop')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add ₦38,500' })).toBeVisible();
});

test('several proofs are approved at once', async ({ openApp }) => {
  const advertiser = await signUpUser();
  const campaign = await createCampaign(advertiser);
  for (const name of ['Musa Example', 'Ngozi Example', 'Emeka Example']) {
    await submitProof(await signUpEarner({ name }), campaign);
  }
  const page = await openApp({ user: advertiser, path: `/campaigns/${campaign.id}` });

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Select Musa Example' }).click();
  await page.getByRole('checkbox', { name: 'Select Emeka Example' }).click();
  await pressButton(page, 'Approve 2 and pay ₦100');

  await expect(getVisibleText(page, 'To review · 1')).toBeVisible();
  await expect(getVisibleText(page, 'Ngozi Example')).toBeVisible();
});

test('a paused campaign refuses new earners until it is resumed', async ({ openApp }) => {
  const [advertiser, earner] = await Promise.all([signUpUser(), signUpEarner()]);
  const campaign = await createCampaign(advertiser);
  const page = await openApp({ user: advertiser, path: `/campaigns/${campaign.id}` });
  const fetchRefusal = async () => (await callApi(earner, 'GET', `/tasks/${campaign.id}`)).refusal;

  await pressButton(page, 'Campaign options');
  await pressButton(page, /^Pause campaign/);
  await expect.poll(fetchRefusal).toBe('campaign_paused');
  await pressButton(page, 'Resume campaign');

  await expect.poll(fetchRefusal).toBeNull();
});

test('cancelling refunds exactly the amount shown', async ({ openApp }) => {
  const advertiser = await signUpUser();
  const campaign = await createCampaign(advertiser);
  await submitProof(await signUpEarner(), campaign);
  const page = await openApp({ user: advertiser, path: `/campaigns/${campaign.id}` });
  await pressButton(page, 'Campaign options');
  await pressButton(page, 'Cancel campaign');
  await expect(page.getByRole('dialog').getByText('₦495', { exact: true })).toBeVisible();

  await pressButton(page, 'Cancel and refund');

  await expect(getVisibleText(page, '₦495 is back in your wallet')).toBeVisible();
  expect((await callApi(advertiser, 'GET', '/wallet')).balanceKobo).toBe(49_500);
});
