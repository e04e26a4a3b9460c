import { expect, getField, getVisibleText, goOffline, pressButton, test } from '../support/fixtures.js';
import { applyToJob, openJobsTab, postJob, searchJobs, signUpEmployer } from '../support/jobs.js';
import { captureScreen } from '../support/screenshots.js';
import { buildPdfFile, chooseFiles } from '../support/uploads.js';
import { signInSeedUser, signUpUser } from '../support/users.js';

const LONG_NAME = 'Oluwadamilola Chukwuemeka Abdulrahman Oghenetega-Adebayo Eze';

test('the Jobs tab and its filters', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner') });
  await openJobsTab(page);
  await captureScreen(page, 'jobs');
  await pressButton(page, 'Filters');
  await captureScreen(page, 'jobs-filters');
  await pressButton(page, /^Location/);
  await captureScreen(page, 'jobs-filter-location');
  await pressButton(page, 'Lagos');
  await captureScreen(page, 'jobs-filter-town');
  await pressButton(page, 'All of Lagos');
  await pressButton(page, 'Salary');
  await captureScreen(page, 'jobs-filter-salary');
  await pressButton(page, '₦100k+');
  await searchJobs(page, 'dispach rider');
  await expect(getVisibleText(page, 'Showing results for')).toBeVisible();
  await captureScreen(page, 'jobs-search');
  await searchJobs(page, 'astronaut');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'jobs-no-matches');
  await pressButton(page, 'Clear filters');
  await goOffline(page);
  await expect(page.getByRole('button', { name: /Product Designer/ })).toBeVisible();
  await captureScreen(page, 'jobs-offline');
  await pressButton(page, /Product Designer/);
  await captureScreen(page, 'job-detail-offline');
});

test('applying', async ({ openApp }) => {
  const page = await openApp({ user: await signUpUser() });
  await openJobsTab(page);
  await pressButton(page, /Logo for a new bakery/);
  await captureScreen(page, 'job-detail');
  await pressButton(page, 'Apply');
  await chooseFiles(page, /^Choose your CV/, buildPdfFile(6 * 2 ** 20));
  await pressButton(page, 'Send application');
  await captureScreen(page, 'apply-errors');
  await getField(page, 'Cover letter').fill('I have designed logos for three bakeries in Ibadan, and can start today.');
  await chooseFiles(page, /^Choose your CV/, buildPdfFile());
  await expect(getVisibleText(page, 'PDF · 1.0 MB')).toBeVisible();
  await captureScreen(page, 'apply');
  await goOffline(page);
  await captureScreen(page, 'apply-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Send application');
  await pressButton(page, 'Allow');
  await expect(getVisibleText(page, 'Application sent')).toBeVisible();
  await captureScreen(page, 'apply-success');
});

test('applications and alerts', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner'), path: '/my-applications' });
  await expect(page.getByRole('button', { name: /Blog posts on farming/ })).toBeVisible();
  await captureScreen(page, 'my-applications');
  await pressButton(page, /Blog posts on farming/);
  await captureScreen(page, 'application-accepted');
  await page.goto(`${process.env.APP_URL}/job-alerts`);
  await expect(page.getByRole('button', { name: /social media/ })).toBeVisible();
  await captureScreen(page, 'job-alerts');
  await pressButton(page, /social media/);
  await captureScreen(page, 'job-alert-edit');
});

test('posts and applicants', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('advertiser'), path: '/my-posts' });
  await expect(page.getByRole('button', { name: /Product Designer/ })).toBeVisible();
  await captureScreen(page, 'my-posts');
  await pressButton(page, /Product Designer/);
  await captureScreen(page, 'applicants');
  await pressButton(page, /Musa Ibrahim/);
  await captureScreen(page, 'applicant');
  await pressButton(page, 'Back');
  await pressButton(page, 'Manage post');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'job-edit');
  await page.getByRole('button', { name: /^Last day to apply/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-edit-pay');
});

test('empty lists, a failed list and a new post', async ({ openApp }) => {
  const page = await openApp({ user: await signUpEmployer() });
  for (const name of ['my-applications', 'job-alerts', 'my-posts']) {
    await page.goto(`${process.env.APP_URL}/${name}`);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  }
  await pressButton(page, 'Post a job or gig');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'post-job-errors');
  await page.route(`${process.env.API_URL}/api/v1/jobs*`, (route) => route.abort());
  await page.reload();
  await openJobsTab(page);
  await captureScreen(page, 'jobs-error');
});

test('a poster’s own job, from no applicants to closed', async ({ openApp }) => {
  const employer = await signUpEmployer();
  const job = await postJob(employer, { title: 'Bakery Supervisor' });
  const page = await openApp({ user: employer, path: `/jobs/${job.id}` });
  await expect(page.getByRole('button', { name: 'Manage post' })).toBeVisible();
  await captureScreen(page, 'job-detail-own');
  await pressButton(page, 'See applicants');
  await expect(getVisibleText(page, 'No applicants yet')).toBeVisible();
  await captureScreen(page, 'applicants-empty');
  await pressButton(page, 'Manage post');
  await pressButton(page, 'Close this job');
  await captureScreen(page, 'job-close');
  await pressButton(page, 'Close job');
  await expect(getVisibleText(page, 'Nobody has applied')).toBeVisible();
  const seekerPage = await openApp({ user: await signUpUser(), path: `/jobs/${job.id}` });
  await expect(getVisibleText(seekerPage, /no longer/i)).toBeVisible();
  await captureScreen(seekerPage, 'job-detail-closed');
});

test('long names, large amounts and a scam warning', async ({ openApp }) => {
  const employer = await signUpEmployer({ name: LONG_NAME });
  const job = await postJob(employer, {
    title: 'Regional Operations and Business Development Manager, South-South and South-East',
    description: 'Pay a registration fee of N5,000 before your interview.',
    skills: ['Stakeholder and community relations', 'Budgeting'],
    salaryMinKobo: 2_500_000_000,
    salaryMaxKobo: 2_500_000_000,
    salaryPeriod: 'year',
  });
  const applicant = await signUpUser({ name: LONG_NAME });
  await applyToJob(applicant, job);
  const page = await openApp({ user: applicant });
  await openJobsTab(page);
  await captureScreen(page, 'jobs-long-text');
  await pressButton(page, /Regional Operations/);
  await captureScreen(page, 'job-detail-long-text');
  const employerPage = await openApp({ user: employer, path: `/my-posts/${job.id}/applicants` });
  await expect(employerPage.getByRole('button', { name: /CV · PDF/ })).toBeVisible();
  await captureScreen(employerPage, 'applicants-long-text');
  await pressButton(employerPage, /CV · PDF/);
  await pressButton(employerPage, 'Accept');
  await captureScreen(employerPage, 'applicant-accept');
});
