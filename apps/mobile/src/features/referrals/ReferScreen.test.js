import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildPage, renderScreen } from '../../../test';
import { resolveLink } from '../../navigation/links';
import { signedInScreens } from '../../navigation/screens';

jest.mock('expo-clipboard');

const SUMMARY = {
  referralCode: 'AB23CD45',
  inviteUrl: 'https://example.com/invite/AB23CD45',
  bonusKobo: 50_000,
  inviteeCount: 2,
  earnedKobo: 50_000,
};

function renderRefer(referrals = [], { name = 'Refer', params } = {}) {
  return renderScreen(name, {
    params,
    api: { 'GET /referrals/summary': SUMMARY, 'GET /referrals': buildPage(referrals) },
  });
}

test('lists each friend with their state, and the total earned', async () => {
  const createdAt = '2026-12-01T10:00:00Z';
  renderRefer([
    { id: '1', inviteeName: 'Bola Example', state: 'bonus_paid', bonusKobo: 50_000, createdAt },
    { id: '2', inviteeName: 'Chidi Example', state: 'joined', bonusKobo: 0, createdAt },
  ]);

  expect(await screen.findByText('+₦500')).toBeOnTheScreen();
  expect(screen.getByText(/Not a member yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Earned: ₦500')).toBeOnTheScreen();
});

test.each([
  ['Copy referral code', SUMMARY.referralCode],
  ['Copy invite link', SUMMARY.inviteUrl],
])('%s writes to the clipboard', async (name, expectedText) => {
  const { user } = renderRefer();

  await user.press(await screen.findByRole('button', { name }));

  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

test.each(['Share invite', /Invite your first friend/])('%s shares the code and the link', async (name) => {
  const { user, services } = renderRefer();

  await user.press(await screen.findByRole('button', { name }));

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(`AB23CD45: ${SUMMARY.inviteUrl}`));
});

test('explains an invite link that is opened while signed in', async () => {
  renderRefer([], resolveLink('https://example.com/invite/EF67GH89', signedInScreens));

  expect(await screen.findByText(/Invite links are for people new to Ojaiki/)).toBeOnTheScreen();
});

test('offers a retry when loading fails', async () => {
  renderScreen('Refer');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
