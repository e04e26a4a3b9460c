import { randomBytes } from 'node:crypto';

import { callApi } from './api.js';
import { getField, pressButton } from './fixtures.js';
import { purchaseMembership } from './membership.js';
import { uploadFile } from './uploads.js';
import { signUpUser } from './users.js';
import { fundWallet } from './wallet.js';

export function generateHandle() {
  return `shop_${randomBytes(4).toString('hex')}`;
}

/** Creates a member, who can do tasks. */
export async function signUpEarner(fields) {
  const earner = await signUpUser(fields);
  await purchaseMembership(earner);
  return earner;
}

/** Funds `advertiser` with the exact total and starts a campaign: by default, ten Instagram followers at ₦50. */
export async function createCampaign(advertiser, fields = {}) {
  const body = {
    platform: 'instagram',
    action: 'follow',
    targetUrl: `instagram.com/${generateHandle()}`,
    rewardKobo: 5000,
    quantity: 10,
    ...fields,
  };
  await fundWallet(advertiser, (body.rewardKobo * body.quantity * 11) / 10);
  return callApi(advertiser, 'POST', '/campaigns', body);
}

export async function submitProof(earner, campaign, fields = {}) {
  const imageIds = [await uploadFile(earner, 'proof')];
  return callApi(earner, 'POST', `/tasks/${campaign.id}/submissions`, { imageIds, ...fields });
}

export function approveSubmission(advertiser, submission) {
  return callApi(advertiser, 'POST', `/submissions/${submission.id}/approve`);
}

export function rejectSubmission(advertiser, submission, reason = 'The screenshot shows another page') {
  return callApi(advertiser, 'POST', `/submissions/${submission.id}/reject`, { reason });
}

export async function fillCampaignForm(page, { link, action = 'Follow', reward, quantity }) {
  await getField(page, 'Link to your page or post').fill(link);
  await pressButton(page, action);
  await getField(page, 'Reward per person').fill(reward);
  await getField(page, 'Number of people').fill(quantity);
}
