import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, fillField, pressButtons, renderScreen } from '../../../test';
import { APPLICATION, CV, JOB } from '../../../test/jobFixtures';

const OWN_JOB = { ...JOB, posterId: 'user-1' };

describe('PostJob', () => {
  async function fillCommonFields(user) {
    await fillField(user, 'Title', 'Menu design');
    await pressButtons(user, 'Category');
    await user.press(await screen.findByRole('radio', { name: 'Design' }));
    await fillField(user, 'Description', 'Design a one-page menu with prices.');
    await pressButtons(user, 'Last day to apply');
    fireEvent.changeText(screen.getByLabelText('Date picker'), '2099-01-31');
  }

  test('sends a remote gig without the hidden salary and location', async () => {
    const { user, getRequests, getCurrentRoute } = renderScreen('PostJob', {
      api: { 'POST /jobs': OWN_JOB },
    });
    await fillCommonFields(user);
    await fillField(user, 'Salary from', 'abc');
    await user.press(screen.getByLabelText('Freelance gig'));
    await fillField(user, 'Skills', 'Figma, canva; figma');
    await fillField(user, 'Budget', '40k');
    await user.press(screen.getByRole('checkbox', { name: /^Remote/ }));

    await pressButtons(user, 'Publish');

    await waitFor(() => expect(getCurrentRoute().name).toBe('JobDetail'));
    expect(getRequests('POST /jobs')[0].body).toEqual({
      kind: 'gig',
      type: 'project',
      category: 'design',
      title: 'Menu design',
      companyName: null,
      description: 'Design a one-page menu with prices.',
      skills: ['Figma', 'canva'],
      budgetKobo: 4_000_000,
      isRemote: true,
      deadline: '2099-01-31',
    });
  });

  test('asks for the category again when a gig cannot have the chosen one', async () => {
    const { user } = renderScreen('PostJob');
    await pressButtons(user, 'Category');
    await user.press(await screen.findByRole('radio', { name: 'Legal' }));
    await user.press(screen.getByLabelText('Freelance gig'));

    await pressButtons(user, 'Publish');

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  });

  test('refuses a reversed salary range', async () => {
    const { user } = renderScreen('PostJob');
    await fillField(user, 'Salary from', '300k');
    await fillField(user, 'Salary up to', '200k');

    await pressButtons(user, 'Publish');

    expect(await screen.findByText('This must be at least the lower amount.')).toBeOnTheScreen();
  });

  test('asks for a location when the job is not remote', async () => {
    const { user } = renderScreen('PostJob', { account: { state: null, city: null } });

    await pressButtons(user, 'Publish');

    expect(await screen.findByText('Choose where the work is, or make it remote.')).toBeOnTheScreen();
  });
});

describe('the poster’s menu', () => {
  async function openMenu(api) {
    const result = renderScreen('JobDetail', {
      params: { jobId: JOB.id },
      api: { 'GET /jobs/job-1': OWN_JOB, ...api },
    });
    await pressButtons(result.user, 'Manage post');
    return result;
  }

  test('an edit keeps the fields that were not changed', async () => {
    const { user, getRequests } = await openMenu({ 'PUT /jobs/job-1': OWN_JOB });
    await pressButtons(user, 'Edit');

    await fillField(user, 'Title', 'Senior Designer');
    await pressButtons(user, 'Save changes');

    await screen.findByText('Your changes are live.');
    const { body } = getRequests('PUT /jobs/job-1')[0];
    expect({ ...OWN_JOB, budgetKobo: undefined, title: 'Senior Designer' }).toMatchObject(body);
    expect(body).toMatchObject({ salaryMaxKobo: JOB.salaryMaxKobo, city: JOB.city, skills: JOB.skills });
  });

  test('closing asks first and then shows the job as closed', async () => {
    const { user } = await openMenu({ 'POST /jobs/job-1/close': { ...OWN_JOB, isOpen: false } });

    await pressButtons(user, 'Close this job');
    await pressButtons(user, 'Close job');

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  test('a closed job starts a new post with no deadline', async () => {
    const { user } = await openMenu({ 'GET /jobs/job-1': { ...OWN_JOB, isOpen: false } });

    await pressButtons(user, /^Post again/);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(JOB.title);
    expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  });
});

test('My posts shows the applicant counts', async () => {
  const post = { ...OWN_JOB, applicantCount: 7, newApplicantCount: 2 };
  renderScreen('MyPosts', { api: { 'GET /jobs/mine': buildPage([post]) } });

  expect(await screen.findByText('7 applicants')).toBeOnTheScreen();
  expect(screen.getByText('2 new')).toBeOnTheScreen();
});

test('Applicants shows the letter and the size of the CV before any download', async () => {
  renderScreen('Applicants', {
    params: { jobId: JOB.id },
    api: { 'GET /jobs/job-1': OWN_JOB, 'GET /jobs/job-1/applications': buildPage([APPLICATION]) },
  });

  expect(await screen.findByText(APPLICATION.coverLetter)).toBeOnTheScreen();
  expect(screen.getByText('CV · PDF · 240 KB')).toBeOnTheScreen();
});

describe('an applicant’s screen', () => {
  function renderApplicant(api, account) {
    const application = { ...APPLICATION };
    return renderScreen('ApplicationDetail', {
      params: { applicationId: application.id },
      account,
      api: {
        'GET /applications/application-1': () => ({ ...application }),
        'PUT /applications/application-1/viewed': () => Object.assign(application, { viewedAt: JOB.createdAt }),
        'PUT /applications/application-1/status': ({ body }) => Object.assign(application, body),
        ...api,
      },
    });
  }

  test('marks the application as viewed once', async () => {
    const { getRequests } = renderApplicant();

    await screen.findByText('Pending');

    expect(getRequests('PUT /applications/application-1/viewed')).toHaveLength(1);
  });

  test('opens the CV from a new signed link', async () => {
    const url = 'https://api.example.com/files/cv-1?signature=a';
    const { user, services } = renderApplicant({ 'GET /applications/application-1/cv-link': { url } });

    await pressButtons(user, 'Open CV');

    const expectedFile = { url, name: CV.fileName, mimeType: CV.contentType };
    await waitFor(() => expect(services.files.shareRemoteFile).toHaveBeenCalledWith(expectedFile));
  });

  test('says when the CV cannot be opened', async () => {
    const { user } = renderApplicant();

    await pressButtons(user, 'Open CV');

    expect(await screen.findByText(/We couldn’t open this CV/)).toBeOnTheScreen();
  });

  test('warns a poster with no contact details before accepting', async () => {
    const { user } = renderApplicant({}, { phoneNumber: null, whatsappNumber: null });

    await pressButtons(user, 'Accept');

    expect(await screen.findByText(/Your profile has no contact details/)).toBeOnTheScreen();
  });

  test.each([
    ['Accept', 'Accepted'],
    ['Reject', 'Rejected'],
  ])('%s shows the application as %s', async (action, expectedStatus) => {
    const { user } = renderApplicant();

    await pressButtons(user, action);
    await pressButtons(user, `${action} applicant`);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });
});
