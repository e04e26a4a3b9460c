import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, fillField, NETWORK_ERROR, pressButtons, renderScreen } from '../../../test';
import { APPLICATION, CV, JOB } from '../../../test/jobFixtures';
import { SavedCvSection } from '.';

describe('Jobs', () => {
  const api = { 'GET /jobs': buildPage([JOB]) };

  test('shows the salary of a job and the budget of a gig', async () => {
    const gig = { ...JOB, id: 'job-2', kind: 'gig', type: 'project', budgetKobo: 8_500_000 };
    renderScreen('Jobs', { api: { 'GET /jobs': buildPage([JOB, gig]) } });

    expect(await screen.findByText('₦450k – ₦600k a month')).toBeOnTheScreen();
    expect(screen.getByText('₦85,000 budget')).toBeOnTheScreen();
  });

  test('sends a typed salary in kobo', async () => {
    const { user, getRequests } = renderScreen('Jobs', { api });

    await pressButtons(user, 'Salary');
    await fillField(user, 'From', '150k');
    await pressButtons(user, 'Done');

    await waitFor(() => expect(getRequests('GET /jobs').at(-1).params.minSalaryKobo).toBe(15_000_000));
  });

  test('removes a filter with its chip', async () => {
    const { user } = renderScreen('Jobs', {
      api: { 'GET /jobs': ({ params }) => buildPage(params.category ? [] : [JOB]) },
    });
    await pressButtons(user, 'Filters');
    await pressButtons(user, /^Category/);
    await pressButtons(user, 'Legal');
    await screen.findByText('No matches');

    await pressButtons(user, 'Remove filter: Legal');

    expect(await screen.findByText(JOB.title)).toBeOnTheScreen();
  });

  test('saves the current search as an alert, with its typo corrected', async () => {
    const { user, getRequests } = renderScreen('Jobs', {
      api: {
        'GET /jobs': ({ params }) => ({ ...buildPage([JOB]), correctedQuery: params.query && 'designer' }),
        'POST /job-alerts': {},
      },
    });
    await pressButtons(user, 'Remote');
    await fillField(user, 'Search', 'desiner');
    await screen.findByText('Showing results for “designer”');

    await pressButtons(user, 'Save alert');

    await screen.findByText(/Alert saved/);
    expect(getRequests('POST /job-alerts')[0].body).toEqual({ query: 'designer', isRemote: true });
  });

  test('leads to the alerts when no more can be saved', async () => {
    const { user, getCurrentRoute } = renderScreen('Jobs', {
      api: { ...api, 'POST /job-alerts': buildErrorResponse(409, 'alert_limit_reached') },
    });
    await pressButtons(user, 'Remote');
    await pressButtons(user, 'Save alert');

    await pressButtons(user, 'My alerts');

    expect(getCurrentRoute().name).toBe('JobAlerts');
  });

  test('opens a job from its cached row while offline, with Apply disabled', async () => {
    const { user, setOffline } = renderScreen('Jobs', { api });
    await screen.findByText(JOB.title);
    setOffline();

    await pressButtons(user, /Product Designer/);

    expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
    expect(screen.getByText(JOB.descriptionExcerpt)).toBeOnTheScreen();
  });
});

describe('JobDetail', () => {
  function renderJob(fields) {
    return renderScreen('JobDetail', { params: { jobId: JOB.id }, api: { 'GET /jobs/job-1': { ...JOB, ...fields } } });
  }

  test('disables Apply on a closed job and says why', async () => {
    renderJob({ isOpen: false });

    expect(await screen.findByText('This job is no longer taking applications.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('leads to the application of someone who has applied', async () => {
    const { user, getCurrentRoute } = renderJob({ applicationId: APPLICATION.id, applicationStatus: 'pending' });

    await pressButtons(user, 'See your application');

    expect(getCurrentRoute()).toMatchObject({ name: 'ApplicationDetail', params: { applicationId: APPLICATION.id } });
  });
});

describe('Apply', () => {
  const APPLY_ROUTE = 'POST /jobs/job-1/applications';

  function renderApply(api) {
    return renderScreen('Apply', {
      params: { jobId: JOB.id },
      api: { 'GET /jobs/job-1': JOB, 'GET /saved-cv': { cv: CV }, [APPLY_ROUTE]: APPLICATION, ...api },
    });
  }

  async function sendLetter(user, coverLetter = 'I have designed three apps.') {
    await fillField(user, 'Cover letter', coverLetter);
    await pressButtons(user, 'Send application');
  }

  test('reuses the saved CV', async () => {
    const { user, getRequests } = renderApply();
    await screen.findByText(CV.fileName);

    await sendLetter(user);

    await screen.findByText('Application sent');
    expect(getRequests(APPLY_ROUTE)[0].body).toMatchObject({ cvId: CV.id, phoneNumber: '+2348030000001' });
  });

  test('asks for a CV when there is none', async () => {
    const { user } = renderApply({ 'GET /saved-cv': { cv: null } });

    await sendLetter(user);

    expect(await screen.findByText('Add your CV to apply.')).toBeOnTheScreen();
  });

  test('refuses a letter over 3,000 characters without cutting it', async () => {
    const { user } = renderApply();

    await sendLetter(user, 'a'.repeat(3001));

    expect(await screen.findByText(/It is 1 over/)).toBeOnTheScreen();
    expect(screen.getByText('3,001 / 3,000')).toBeOnTheScreen();
  });

  test('does not send the saved CV while another is uploading', async () => {
    const { user } = renderApply({ 'POST /uploads': () => new Promise(() => {}) });
    await pressButtons(user, /^Choose another file/);

    await sendLetter(user);

    expect(await screen.findByText('Wait for your CV to finish uploading.')).toBeOnTheScreen();
  });

  test('clears the missing CV error once an upload finishes', async () => {
    const { user } = renderApply({ 'GET /saved-cv': { cv: null }, 'POST /uploads': CV });
    await sendLetter(user);
    await screen.findByRole('alert');

    await pressButtons(user, /^Choose your CV/);

    await screen.findByText(CV.fileName);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('retries a failed upload', async () => {
    const responses = [NETWORK_ERROR, CV];
    const { user } = renderApply({ 'GET /saved-cv': { cv: null }, 'POST /uploads': () => responses.shift() });
    await pressButtons(user, /^Choose your CV/);

    await pressButtons(user, 'Retry');

    expect(await screen.findByText(CV.fileName)).toBeOnTheScreen();
  });

  test('keeps the letter when the job has closed', async () => {
    const { user } = renderApply({ [APPLY_ROUTE]: buildErrorResponse(409, 'job_closed') });
    await screen.findByText(CV.fileName);

    await sendLetter(user, 'My letter');

    expect(await screen.findByText(/This job has closed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Cover letter')).toHaveDisplayValue('My letter');
  });
});

test('My applications shows Viewed and Job closed beside the status', async () => {
  const application = { ...APPLICATION, viewedAt: '2027-01-10T10:00:00Z', isJobOpen: false };
  renderScreen('MyApplications', { api: { 'GET /applications': buildPage([application]) } });

  expect(await screen.findByRole('button', { name: /Product Designer/ })).toHaveTextContent(/PendingViewedJob closed/);
});

test('an accepted applicant can call the poster', async () => {
  const application = { ...APPLICATION, status: 'accepted', applicant: { id: 'user-1' } };
  const { user, services } = renderScreen('ApplicationDetail', {
    params: { applicationId: APPLICATION.id },
    api: { 'GET /applications/application-1': application },
  });

  await pressButtons(user, 'Call');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+2348030000002');
});

describe('JobAlerts', () => {
  const alert = { id: 'alert-1', query: 'driver', kind: null, state: 'Kano', city: null, minSalaryKobo: 10_000_000 };
  const api = {
    'GET /job-alerts': buildPage([alert]),
    'PUT /job-alerts/alert-1': {},
    'DELETE /job-alerts/alert-1': '',
  };

  test('keeps the other filters when the keywords are edited', async () => {
    const { user, getRequests } = renderScreen('JobAlerts', { api });
    await pressButtons(user, /Jobs and gigs · Kano · From ₦100k/);

    await fillField(user, 'Keywords', 'cook');
    await pressButtons(user, 'Save alert');

    await screen.findByText(/Alert saved/);
    expect(getRequests('PUT /job-alerts/alert-1')[0].body).toEqual({
      query: 'cook',
      state: 'Kano',
      minSalaryKobo: 10_000_000,
    });
  });

  test('deletes an alert after confirmation', async () => {
    const { user, getCurrentRoute } = renderScreen('JobAlerts', { api });
    await pressButtons(user, /driver/);

    await pressButtons(user, 'Delete alert');
    await pressButtons(user, 'Delete');

    expect(await screen.findByText('Alert deleted.')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('JobAlerts');
  });
});

test('a CV chosen in the profile is saved to it', async () => {
  const { user, getRequests } = renderScreen('SavedCv', {
    component: SavedCvSection,
    api: { 'GET /saved-cv': { cv: null }, 'POST /uploads': CV, 'PUT /saved-cv': '' },
  });

  await pressButtons(user, /^Add your CV/);

  expect(await screen.findByText('PDF · 240 KB')).toBeOnTheScreen();
  expect(getRequests('PUT /saved-cv')[0].body).toEqual({ cvId: CV.id });
});
