import { createCampaign, fillCampaignForm, signUpEarner, submitProof } from '../support/campaigns.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { signInSeedUser, signUpUser } from '../support/users.js';

const LONG_NAME = 'Oluwatobiloba Chukwuemeka Abdulrahman Example-Sample Venture';

test('advertise', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('advertiser'), path: '/advertise' });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'advertise-errors');
  await fillCampaignForm(page, {
    link: 'https://www.instagram.com/tolu.styles?igsh=AbC1',
    reward: '50',
    quantity: '200',
  });
  await getField(page, 'Link to your page or post').focus();
  await captureScreen(page, 'advertise');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'advertise-confirm');
  await pressButton(page, 'Keep editing');
  await getField(page, 'Number of people').fill('100,000');
  await getField(page, 'Reward per person').fill('250');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'advertise-short-balance');
});

test('campaigns and reviews', async ({ openApp }) => {
  test.slow();
  const page = await openApp({ user: await signInSeedUser('advertiser'), path: '/my-campaigns' });
  await expect(getVisibleText(page, 'to review')).toBeVisible();
  await captureScreen(page, 'my-campaigns');
  await pressButton(page, /to review/);
  await expect(getVisibleText(page, 'Auto-approves in')).toBeVisible();
  await captureScreen(page, 'campaign');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Wrong page');
  await captureScreen(page, 'campaign-reject');
  await pressButton(page, 'Close');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await captureScreen(page, 'campaign-select');
  await pressButton(page, 'Back');
  await pressButton(page, /Reviewed proofs/);
  await pressButton(page, 'Rejected');
  await captureScreen(page, 'campaign-reviewed');
  await pressButton(page, 'Back');
  await getVisibleText(page, 'Open your link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-budget');
  await pressButton(page, 'Campaign options');
  await pressButton(page, 'Cancel campaign');
  await captureScreen(page, 'campaign-cancel');
});

test('my campaigns with none', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('newcomer'), path: '/my-campaigns' });
  await expect(getVisibleText(page, 'No campaigns yet')).toBeVisible();
  await captureScreen(page, 'my-campaigns-empty');
});

test('paused campaign with long names, whose proofs then fail to load', async ({ openApp }) => {
  const advertiser = await signUpUser();
  const campaign = await createCampaign(advertiser, { targetName: LONG_NAME, rewardKobo: 9000, quantity: 100_000 });
  const proofFields = { handle: '@oluwatobiloba_chukwuemeka_2027', proofText: 'I followed from my main account.' };
  await submitProof(await signUpEarner({ name: LONG_NAME }), campaign, proofFields);
  const page = await openApp({ user: advertiser, path: `/campaigns/${campaign.id}` });
  await pressButton(page, 'Campaign options');
  await captureScreen(page, 'campaign-menu');
  await pressButton(page, /^Pause campaign/);
  await expect(page.getByRole('button', { name: 'Resume campaign' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'campaign-paused');

  await page.route('**/api/v1/campaigns/*/proofs*', (route) => route.abort());
  await page.goto(`${process.env.APP_URL}/campaigns/${campaign.id}`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'campaign-proofs-error');
});
