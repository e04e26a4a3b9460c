import { expectSignedIn, submitSignUp } from '../support/accounts.js';
import { fillCampaignForm, generateHandle } from '../support/campaigns.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { payInFakeStore } from '../support/membership.js';
import { addPhotos } from '../support/uploads.js';
import { generateEmail } from '../support/users.js';
import { createBankAccount, enterPin, fillWithdrawalForm, listPayouts, openCheckout } from '../support/wallet.js';

async function openAppAndSignUp(openApp, name) {
  const page = await openApp();
  await pressButton(page, 'Create account');
  await submitSignUp(page, { name, email: generateEmail() });
  await expectSignedIn(page);
  return page;
}

test('money goes from an advertiser’s card to an earner’s bank through the screens alone', async ({ openApp }) => {
  test.slow();
  const handle = generateHandle();
  const accountNumber = await createBankAccount({ accountName: 'EXAMPLE MUSA' });
  const advertiserPage = await openAppAndSignUp(openApp, 'Tolu Example');
  const earnerPage = await openAppAndSignUp(openApp, 'Musa Example');

  await test.step('the advertiser funds the wallet', async () => {
    await pressButton(advertiserPage, 'Fund');
    await getField(advertiserPage, 'Amount').fill('12k');
    await pressButton(await openCheckout(advertiserPage, 'Continue to Paystack'), 'Pay ₦12,000');
    await pressButton(advertiserPage, 'Done');
    await expect(getVisibleText(advertiserPage, '₦12,000.00')).toBeVisible();
  });

  await test.step('the advertiser starts a campaign', async () => {
    await pressButton(advertiserPage, 'Advertise');
    await fillCampaignForm(advertiserPage, { link: `instagram.com/${handle}`, reward: '1,000', quantity: '10' });
    await pressButton(advertiserPage, 'Continue');
    await pressButton(advertiserPage, 'Pay ₦11,000');
    await pressButton(advertiserPage, 'Allow');
    await expect(getVisibleText(advertiserPage, 'No proofs waiting')).toBeVisible();
  });

  await test.step('the earner becomes a member and submits proof', async () => {
    await earnerPage.getByRole('tab', { name: 'Tasks' }).click();
    await pressButton(earnerPage, new RegExp(handle));
    await pressButton(earnerPage, 'Submit proof');
    await payInFakeStore(earnerPage);
    await pressButton(earnerPage, 'Continue');
    await addPhotos(earnerPage, 'Screenshot');
    await pressButton(earnerPage, 'Send proof');
    await pressButton(earnerPage, 'Allow');
    await expect(getVisibleText(earnerPage, 'Waiting for the advertiser')).toBeVisible();
  });

  await test.step('the advertiser approves it', async () => {
    await pressButton(advertiserPage, 'Approve');
    await expect(getVisibleText(earnerPage, '₦1,000 was paid into your wallet.')).toBeVisible();
  });

  await test.step('the earner withdraws the reward', async () => {
    await pressButton(earnerPage, 'Find another task');
    await pressButton(earnerPage, 'My tasks');
    await pressButton(earnerPage, 'Withdraw');
    await fillWithdrawalForm(earnerPage, { amount: '1,000', accountNumber });
    await pressButton(earnerPage, 'Continue');
    await pressButton(earnerPage, 'Withdraw ₦1,000');
    await enterPin(earnerPage);
    await enterPin(earnerPage);
    await expect(earnerPage.getByRole('heading', { name: 'Withdrawal sent' })).toBeVisible();
  });

  expect(await listPayouts(accountNumber)).toMatchObject([{ amount: 100_000, status: 'success' }]);
  await pressButton(advertiserPage, 'Back');
  await expect(getVisibleText(advertiserPage, '₦1,000.00')).toBeVisible();
});
