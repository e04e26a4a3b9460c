import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { buildErrorResponse, buildPage, fillField, pressButtons, renderScreen } from '../../../test';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const findButton = (name) => screen.findByRole('button', { name });

const TARGET = { platform: 'instagram', url: 'https://instagram.com/tolu.styles', handle: '@tolu.styles' };
const CAMPAIGN = {
  id: 'campaign-1',
  status: 'active',
  platform: 'instagram',
  action: 'follow',
  targetName: TARGET.handle,
  targetUrl: TARGET.url,
  instructions: '',
  rewardKobo: 5000,
  quantity: 20,
  approvedCount: 5,
  pendingCount: 2,
  heldCount: 2,
  slotsLeft: 13,
  createdAt: '2027-01-09T09:00:00Z',
  hiddenAt: null,
  budget: { totalKobo: 110_000, spentKobo: 27_500, heldKobo: 11_000, refundableKobo: 71_500, refundedKobo: 0 },
  dailyApprovals: [
    { day: '2027-01-09', approvedCount: 2 },
    { day: '2027-01-10', approvedCount: 3 },
  ],
};

function buildProof(id, name, fields) {
  return {
    id,
    attempt: 1,
    status: 'pending',
    photos: [{ id: `${id}-photo`, url: 'https://example.com/a.jpg', thumbnailUrl: 'https://example.com/a.webp' }],
    earner: { name, approvalCount: 41, decisionCount: 42 },
    autoApprovesAt: new Date(Date.now() + 48 * 3_600_000).toISOString(),
    dispute: null,
    ...fields,
  };
}

const PROOFS = [buildProof('proof-1', 'Musa Example'), buildProof('proof-2', 'Ngozi Example', { isImageReused: true })];

describe('Advertise', () => {
  function renderAdvertise({ balanceKobo = 110_000, preview = TARGET, params } = {}) {
    const api = {
      'GET /wallet': { balanceKobo, heldKobo: 0 },
      'POST /campaigns/target-preview': preview,
      'POST /campaigns': CAMPAIGN,
    };
    return renderScreen('Advertise', { api, params });
  }

  async function submitForm(user, { reward = '50', quantity = '20' } = {}) {
    await fillField(user, 'Link to your page or post', 'See Instagram.com/tolu.styles?igsh=1');
    await pressButtons(user, 'Follow');
    await fillField(user, 'Reward per person', reward);
    await fillField(user, 'Number of people', quantity);
    await pressButtons(user, 'Continue');
  }

  test('pays the total with its fee for the cleaned link', async () => {
    const { user, getRequests, getCurrentRoute } = renderAdvertise();
    await submitForm(user);

    await pressButtons(user, 'Pay ₦1,100');

    await waitFor(() => expect(getCurrentRoute().name).toBe('CampaignDetail'));
    expect(getRequests('POST /campaigns')[0].body).toMatchObject({
      targetUrl: TARGET.url,
      rewardKobo: 5000,
      quantity: 20,
    });
  });

  test('leads to Fund with the missing amount', async () => {
    const { user, getCurrentRoute } = renderAdvertise({ balanceKobo: 80_000 });
    await submitForm(user);

    await pressButtons(user, 'Add ₦300');

    expect(getCurrentRoute()).toMatchObject({ name: 'Fund', params: { amountKobo: 30_000 } });
  });

  test.each([
    [{ reward: '19' }, 'The minimum reward is ₦20.'],
    [{ reward: '20.50' }, 'Use whole naira, with no kobo.'],
    [{ quantity: '9' }, 'The minimum is 10 people.'],
    [{ quantity: '10.5' }, 'Enter a whole number, like 200.'],
  ])('refuses %j', async (fields, expectedMessage) => {
    await submitForm(renderAdvertise().user, fields);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('switches to the link’s platform and offers only its actions', async () => {
    const { user } = renderAdvertise();
    await pressButtons(user, 'YouTube');

    await fillField(user, 'Link to your page or post', TARGET.url);

    expect(await screen.findByText('That link is on Instagram, so we switched from YouTube.')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen());
  });

  test('pastes share text from the clipboard', async () => {
    getStringAsync.mockResolvedValue(`Follow us ${TARGET.url}?igsh=1`);

    await pressButtons(renderAdvertise().user, 'Paste');

    expect(await screen.findByText('instagram.com/tolu.styles')).toBeOnTheScreen();
  });

  test('says that the clipboard is empty', async () => {
    getStringAsync.mockResolvedValue('');

    await pressButtons(renderAdvertise().user, 'Paste');

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test('says why a link is refused', async () => {
    const { user } = renderAdvertise({
      preview: buildErrorResponse(422, 'shortened_link', { targetUrl: 'shortened_link' }),
    });

    await fillField(user, 'Link to your page or post', 'bit.ly/a');

    expect(await screen.findByText(/Shortened links hide where they go/)).toBeOnTheScreen();
  });

  test('fills a repeated campaign, whose link can be tested before paying', async () => {
    const { user, services } = renderAdvertise({ params: { repeatedCampaign: CAMPAIGN } });

    await pressButtons(user, 'Test link');

    expect(screen.getByLabelText('Number of people')).toHaveDisplayValue('20');
    expect(services.links.openUrl).toHaveBeenCalledWith(TARGET.url);
  });
});

describe('MyCampaigns', () => {
  test('shows each campaign’s progress and waiting proofs', async () => {
    renderScreen('MyCampaigns', { api: { 'GET /campaigns': buildPage([CAMPAIGN]) } });

    expect(await findButton('Followers for @tolu.styles')).toHaveTextContent(/5 of 20.*2 to review/);
  });

  test('invites a first campaign', async () => {
    const { user, getCurrentRoute } = renderScreen('MyCampaigns', { api: { 'GET /campaigns': buildPage([]) } });

    await pressButtons(user, 'Start a campaign');

    expect(getCurrentRoute().name).toBe('Advertise');
  });
});

function renderCampaignScreen(name, api) {
  let proofs = PROOFS;
  const removeFirstProof = () => {
    proofs = proofs.slice(1);
    return null;
  };
  return renderScreen(name, {
    params: { campaignId: 'campaign-1', rewardKobo: 5000 },
    api: {
      'GET /campaigns/campaign-1': CAMPAIGN,
      'GET /campaigns/campaign-1/proofs': () => buildPage(proofs),
      'POST /submissions/proof-1/approve': removeFirstProof,
      'POST /submissions/proof-1/reject': removeFirstProof,
      ...api,
    },
  });
}

describe('CampaignDetail', () => {
  test('charts the approvals of each day', async () => {
    renderCampaignScreen('CampaignDetail');

    expect(await screen.findByRole('img', { name: /9 Jan.*: 2, 10 Jan.*: 3/ })).toBeOnTheScreen();
  });

  test('advances to the next proof and its flag after an approval', async () => {
    const { user } = renderCampaignScreen('CampaignDetail');

    await pressButtons(user, 'Approve');

    expect(await screen.findByText('Ngozi Example')).toBeOnTheScreen();
    expect(screen.getByText('Screenshot used before')).toBeOnTheScreen();
  });

  test('requires a reason to reject', async () => {
    const { user } = renderCampaignScreen('CampaignDetail');
    await pressButtons(user, 'Reject');

    await pressButtons(user, 'Reject proof');

    expect(await screen.findByText('Choose or write a reason.')).toBeOnTheScreen();
  });

  test('rejects with a preset reason', async () => {
    const { user, getRequests } = renderCampaignScreen('CampaignDetail');
    await pressButtons(user, 'Reject', 'Unclear');

    await pressButtons(user, 'Reject proof');

    await screen.findByText('Ngozi Example');
    expect(getRequests('POST /submissions/proof-1/reject')[0].body.reason).toMatch(/too unclear/);
  });

  test('cancels for the refund that it showed, and says when that changed', async () => {
    const route = 'POST /campaigns/campaign-1/cancel';
    const { user, getRequests } = renderCampaignScreen('CampaignDetail', {
      [route]: buildErrorResponse(409, 'refund_changed'),
    });
    await pressButtons(user, 'Campaign options', 'Cancel campaign');

    await pressButtons(user, 'Cancel and refund');

    expect(await screen.findByText(/the refund changed/)).toBeOnTheScreen();
    expect(getRequests(route)[0].body).toEqual({ expectedRefundKobo: 71_500 });
  });

  test('pauses an active campaign', async () => {
    const api = { 'POST /campaigns/campaign-1/pause': { ...CAMPAIGN, status: 'paused' } };
    const { user } = renderCampaignScreen('CampaignDetail', api);
    await pressButtons(user, 'Campaign options');

    await pressButtons(user, /^Pause/);

    expect(await screen.findByText('Campaign paused.')).toBeOnTheScreen();
  });

  test('resumes a paused campaign', async () => {
    const { user } = renderCampaignScreen('CampaignDetail', {
      'GET /campaigns/campaign-1': { ...CAMPAIGN, status: 'paused' },
      'POST /campaigns/campaign-1/resume': CAMPAIGN,
    });

    await pressButtons(user, 'Resume campaign');

    expect(await screen.findByText('Your campaign is live again.')).toBeOnTheScreen();
  });

  test('offers to repeat a completed campaign', async () => {
    const api = { 'GET /campaigns/campaign-1': { ...CAMPAIGN, status: 'completed' } };
    const { user } = renderCampaignScreen('CampaignDetail', api);

    await pressButtons(user, 'Repeat campaign');

    expect(await screen.findByLabelText('Number of people')).toHaveDisplayValue('20');
  });
});

test('SelectProofs leaves flagged proofs out of Select all', async () => {
  const route = 'POST /campaigns/campaign-1/approvals';
  const { user, getRequests } = renderCampaignScreen('SelectProofs', { [route]: { approvedCount: 1 } });
  await screen.findByText('Musa Example');
  await pressButtons(user, 'Select all');

  await pressButtons(user, 'Approve 1 and pay ₦50');

  await screen.findByText('1 proof approved and paid.');
  expect(getRequests(route)[0].body).toEqual({ submissionIds: ['proof-1'] });
});

test('ReviewedProofs shows the decision on a dispute', async () => {
  const dispute = { status: 'upheld', note: 'I did', decisionReason: 'The follow is visible' };
  const proof = buildProof('proof-1', 'Musa Example', { status: 'approved', dispute });
  renderCampaignScreen('ReviewedProofs', { 'GET /campaigns/campaign-1/proofs': buildPage([proof]) });

  expect(await screen.findByText('Our decision: The follow is visible')).toBeOnTheScreen();
});
