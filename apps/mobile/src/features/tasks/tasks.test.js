import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, fillField, pressButtons, renderScreen } from '../../../test';
import { addPhotos, createFakeMedia, createUploadHandler } from '../../../test/fakeMedia';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const buildFutureTime = (durationMs) => new Date(Date.now() + durationMs).toISOString();
const findButton = (name) => screen.findByRole('button', { name });

const TERMS = {
  platform: 'instagram',
  action: 'follow',
  targetName: '@tolu.styles',
  targetUrl: 'https://instagram.com/tolu.styles',
  rewardKobo: 5000,
};
const TASK = {
  ...TERMS,
  id: 'task-1',
  quantity: 200,
  slotsLeft: 136,
  isScamFlagged: false,
  approvalPercent: 98,
  usualReviewSeconds: 3 * 3600,
  instructions: '',
  advertiser: { id: 'user-2', name: 'Tolu Example', isIdentityVerified: false, approvalCount: 57, decisionCount: 58 },
  refusal: null,
  reservedUntil: null,
  submission: null,
  lastHandle: null,
  isFirstTask: false,
};
const REJECTED_ATTEMPT = {
  id: 'submission-1',
  attempt: 1,
  status: 'rejected',
  photos: [],
  createdAt: '2027-01-10T09:00:00Z',
  rejectedAt: '2027-01-10T12:00:00Z',
  rejectReason: 'Not following',
  approvedAt: null,
};
const REJECTED_SUBMISSION = {
  ...TERMS,
  ...REJECTED_ATTEMPT,
  campaignId: 'task-1',
  slotStatus: 'rejected',
  expiresAt: buildFutureTime(42.5 * HOUR_MS),
  attempts: [REJECTED_ATTEMPT],
  dispute: null,
  canResubmit: true,
  canDispute: true,
  canAccept: true,
};

describe('Tasks', () => {
  function renderTasks(tasks, totals = { taskCount: 46, totalRewardKobo: 318_000, isLowerBound: false }) {
    const api = {
      'GET /tasks': buildPage(tasks),
      'GET /tasks/totals': totals,
      'GET /tasks/reservations': [{ task: TASK, expiresAt: buildFutureTime(28 * MINUTE_MS) }],
    };
    return renderScreen('Tasks', { api });
  }

  test('shows the reward, the slots left and the advertiser’s record', async () => {
    renderTasks([TASK, { ...TASK, id: 'task-2', slotsLeft: 1, approvalPercent: null }]);

    expect(await findButton(/98% approved/)).toHaveTextContent(/₦50.*136 slots left/);
    expect(await findButton(/New advertiser/)).toHaveTextContent(/1 slot left/);
    expect(await screen.findByText('46 open · ₦3,180 to earn')).toBeOnTheScreen();
  });

  test('marks totals that are a lower bound', async () => {
    renderTasks([TASK], { taskCount: 500, totalRewardKobo: 4_500_000, isLowerBound: true });

    expect(await screen.findByText('500+ open · ₦45,000+ to earn')).toBeOnTheScreen();
  });

  test('requests the chosen platform', async () => {
    const { user, getRequests } = renderTasks([]);

    await pressButtons(user, 'YouTube');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    expect(getRequests('GET /tasks').at(-1).params).toMatchObject({ platform: 'youtube' });
  });

  test('offers to continue a reserved task', async () => {
    const { user, getCurrentRoute } = renderTasks([]);

    await pressButtons(user, /Continue your task/);

    expect(getCurrentRoute()).toMatchObject({ name: 'TaskDetail', params: { campaignId: 'task-1' } });
  });
});

describe('TaskDetail', () => {
  async function renderTask(task, { api, ...options } = {}) {
    const params = { campaignId: 'task-1' };
    const result = renderScreen('TaskDetail', { params, api: { 'GET /tasks/task-1': task, ...api }, ...options });
    await screen.findByText('Posted by');
    return result;
  }

  test('opens the link after reserving the slot', async () => {
    const { user, services, getRequests } = await renderTask(TASK, { api: { 'PUT /tasks/task-1/reservation': TASK } });

    await pressButtons(user, 'Open');

    await waitFor(() => expect(services.links.openUrl).toHaveBeenCalledWith(TASK.targetUrl));
    expect(getRequests('PUT /tasks/task-1/reservation')).toHaveLength(1);
  });

  test('does not open the link when the last slot has gone', async () => {
    const api = { 'PUT /tasks/task-1/reservation': buildErrorResponse(409, 'no_slots_left') };
    const { user, services } = await renderTask(TASK, { api });

    await pressButtons(user, 'Open');

    expect(await screen.findByText(/All the slots are taken/)).toBeOnTheScreen();
    expect(services.links.openUrl).not.toHaveBeenCalled();
  });

  test('releases a reservation', async () => {
    const task = { ...TASK, reservedUntil: buildFutureTime(28 * MINUTE_MS) };
    const { user, getRequests } = await renderTask(task, { api: { 'DELETE /tasks/task-1/reservation': null } });

    await pressButtons(user, 'Release');

    await waitFor(() => expect(getRequests('DELETE /tasks/task-1/reservation')).toHaveLength(1));
  });

  test('disables Submit proof after two rejections and shows why', async () => {
    await renderTask({ ...TASK, refusal: 'no_attempts_left', submission: REJECTED_SUBMISSION });

    expect(screen.getByText('Reason: Not following')).toBeOnTheScreen();
    expect(await findButton('Submit proof')).toBeDisabled();
  });

  test('sends a non-member to Membership before the form', async () => {
    const { user, getCurrentRoute } = await renderTask(TASK, { account: { isMember: false } });

    await pressButtons(user, 'Submit proof');

    expect(getCurrentRoute().name).toBe('Membership');
  });

  test.each([
    [{ platform: 'x', action: 'share' }, /green repost icon/],
    [{ action: 'comment' }, /Say that you were paid/],
    [{ platform: 'whatsapp', action: 'subscribe' }, /will see your phone number/],
    [{ isFirstTask: true }, /restrict paid engagement/],
  ])('explains a task with %j', async (fields, expectedText) => {
    await renderTask({ ...TASK, ...fields });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the pressed row offline, with its actions disabled', async () => {
    renderScreen('TaskDetail', { params: { campaignId: 'task-1', summary: TASK }, isOffline: true });

    expect(await screen.findByText('Reconnect to do this task.')).toBeOnTheScreen();
    expect(await findButton('Submit proof')).toBeDisabled();
  });
});

describe('SubmitProof', () => {
  function renderProofForm(response, params) {
    const api = {
      'GET /tasks/task-1': { ...TASK, lastHandle: '@ada' },
      'POST /uploads': createUploadHandler(),
      'POST /tasks/task-1/submissions': response,
    };
    return renderScreen('SubmitProof', {
      params: { campaignId: 'task-1', ...params },
      api,
      services: { media: createFakeMedia() },
    });
  }

  test('requires a screenshot', async () => {
    const { user } = renderProofForm();

    await pressButtons(user, 'Send proof');

    expect(await screen.findByText('Add a screenshot that shows the task done.')).toBeOnTheScreen();
  });

  test('sends the screenshot with the remembered handle', async () => {
    const { user, getRequests, getCurrentRoute } = renderProofForm({ id: 'submission-1' });
    await addPhotos(user, 'Screenshot');

    await pressButtons(user, 'Send proof');

    await waitFor(() => expect(getCurrentRoute().name).toBe('SubmissionDetail'));
    const [{ body }] = getRequests('POST /tasks/task-1/submissions');
    expect(body).toEqual({ imageIds: ['upload-1'], handle: '@ada', proofText: '' });
  });

  test('starts a resubmission without the draft of the first attempt', async () => {
    const firstAttempt = renderProofForm();
    await fillField(firstAttempt.user, 'Note', 'First attempt');
    firstAttempt.unmount();

    renderProofForm(undefined, { previousSubmissionId: 'submission-1' });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });

  test('keeps the screenshot after a refusal', async () => {
    const { user } = renderProofForm(buildErrorResponse(409, 'campaign_paused'));
    await addPhotos(user, 'Screenshot');

    await pressButtons(user, 'Send proof');

    expect(await screen.findByText('The advertiser has paused this task.')).toBeOnTheScreen();
    expect(await findButton('Screenshot 1, uploaded')).toBeOnTheScreen();
  });
});

describe('MyTasks', () => {
  function renderMyTasks(submissions) {
    const api = {
      'GET /submissions': buildPage(submissions),
      'GET /submissions/totals': { earnedKobo: 65_000, awaitingReviewKobo: 35_000 },
      'GET /wallet': { balanceKobo: 65_000, heldKobo: 0 },
    };
    return renderScreen('MyTasks', { api });
  }

  test('shows the totals and the progress to the minimum withdrawal', async () => {
    renderMyTasks([]);

    expect(await screen.findByLabelText('Awaiting review: ₦350')).toBeOnTheScreen();
    expect(await screen.findByText('₦350 more to reach the ₦1,000 minimum withdrawal')).toBeOnTheScreen();
  });

  test('says when a pending proof approves automatically', async () => {
    renderMyTasks([{ ...REJECTED_SUBMISSION, status: 'pending', slotStatus: 'pending' }]);

    expect(await screen.findByText('Auto-approves in 42 hours')).toBeOnTheScreen();
  });
});

describe('SubmissionDetail', () => {
  function renderSubmission(fields) {
    const api = {
      'GET /submissions/submission-1': { ...REJECTED_SUBMISSION, ...fields },
      'POST /submissions/submission-1/dispute': null,
      'POST /submissions/submission-1/accept': null,
    };
    return renderScreen('SubmissionDetail', { params: { submissionId: 'submission-1' }, api });
  }

  test('sends a dispute with its note', async () => {
    const { user, getRequests } = renderSubmission();
    await pressButtons(user, 'Dispute');
    await user.type(await screen.findByLabelText('What happened?'), 'I did');

    await pressButtons(user, 'Send dispute');

    expect(await screen.findByText(/Dispute sent/)).toBeOnTheScreen();
    expect(getRequests('POST /submissions/submission-1/dispute')[0].body).toEqual({ note: 'I did' });
  });

  test('accepts a rejection after a confirmation', async () => {
    const { user, getRequests } = renderSubmission();
    await pressButtons(user, 'Accept');

    await pressButtons(user, 'Accept rejection');

    await waitFor(() => expect(getRequests('POST /submissions/submission-1/accept')).toHaveLength(1));
  });

  test('shows the staff decision in the timeline', async () => {
    const { createdAt } = REJECTED_ATTEMPT;
    const decision = { status: 'dismissed', decidedAt: createdAt, decisionReason: 'The page shows no follow' };
    renderSubmission({ dispute: { submissionId: 'submission-1', createdAt, note: 'I did', ...decision } });

    expect(await screen.findByText('Our team agreed with the rejection')).toBeOnTheScreen();
    expect(screen.getByText('The page shows no follow')).toBeOnTheScreen();
  });
});
