import { callApi } from '../support/api.js';
import { expect, getField, getVisibleText, pressButton, test } from '../support/fixtures.js';
import { applyToJob, getFutureDate, openJobsTab, postJob, searchJobs, signUpEmployer } from '../support/jobs.js';
import { buildPdfFile, chooseFiles } from '../support/uploads.js';
import { signUpUser } from '../support/users.js';

const MEGABYTE = 2 ** 20;

async function openJobForm(page) {
  await pressButton(page, 'Post');
  await pressButton(page, /^Post a job or gig/);
}

test('acceptance 08: a 6 MB CV is refused, and a 1 MB CV makes a pending application', async ({ openApp }) => {
  await postJob(await signUpEmployer(), { title: 'Aquarium Keeper' });
  const page = await openApp({ user: await signUpUser() });
  await openJobsTab(page);
  await searchJobs(page, 'aqarium keeper');
  await expect(getVisibleText(page, 'Showing results for “aquarium keeper”')).toBeVisible();
  await pressButton(page, /Aquarium Keeper/);
  await pressButton(page, 'Apply');
  await getField(page, 'Cover letter').fill('I have kept fish for ten years.');

  await chooseFiles(page, /^Choose your CV/, buildPdfFile(6 * MEGABYTE));
  await expect(getVisibleText(page, 'That file is over 5 MB')).toBeVisible();

  await chooseFiles(page, /^Choose your CV/, buildPdfFile(MEGABYTE));
  await expect(getVisibleText(page, 'PDF · 1.0 MB')).toBeVisible();
  await pressButton(page, 'Send application');
  await pressButton(page, 'Allow');
  await pressButton(page, 'See my applications');
  await expect(page.getByRole('button', { name: /Aquarium Keeper.*Pending/ })).toBeVisible();
});

test('acceptance 09: a remote design gig notifies the owner of a matching alert', async ({ openApp }) => {
  const seeker = await signUpUser();
  const seekerPage = await openApp({ user: seeker, path: '/job-alerts' });
  await pressButton(seekerPage, 'Create an alert');
  await pressButton(seekerPage, /^Category/);
  await pressButton(seekerPage, 'Design');
  await seekerPage.getByRole('switch', { name: 'Remote only' }).click();
  await pressButton(seekerPage, 'Save alert');
  await expect(getVisibleText(seekerPage, 'Jobs and gigs · Remote')).toBeVisible();

  const page = await openApp({ user: await signUpEmployer() });
  await openJobForm(page);
  await page.getByRole('radio', { name: 'Freelance gig' }).click();
  await getField(page, 'Title').fill('Menu for a suya spot');
  await pressButton(page, 'Category');
  await page.getByRole('radio', { name: 'Design' }).click();
  await getField(page, 'Description').fill('Design a one-page menu with prices and photos.');
  await getField(page, 'Skills').fill('Figma, canva; figma');
  await getField(page, 'Budget').fill('40k');
  await page.getByRole('checkbox', { name: /^Remote/ }).click();
  await pressButton(page, 'Last day to apply');
  await getField(page, 'Date picker').fill(getFutureDate());
  await pressButton(page, 'Done');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('button', { name: 'See applicants' })).toBeVisible();

  await expect
    .poll(async () => (await callApi(seeker, 'GET', '/notifications')).items.map(({ kind }) => kind))
    .toContain('new_job');
  const inboxPage = await openApp({ user: seeker, path: '/notifications' });
  await pressButton(inboxPage, /Menu for a suya spot/);
  await expect(getVisibleText(inboxPage, '₦40,000 budget')).toBeVisible();
});

test('an employer opens the CV, accepts the applicant and is offered WhatsApp', async ({ openApp }) => {
  const employer = await signUpEmployer();
  const applicant = await signUpUser({ name: 'Musa Example' });
  const job = await postJob(employer, { title: 'Bookshop Assistant' });
  await applyToJob(applicant, job, { phoneNumber: '+2348030000002' });
  const page = await openApp({ user: employer, path: '/my-posts' });
  await pressButton(page, /Bookshop Assistant.*1 applicant/);
  await pressButton(page, /Musa Example.*PDF · 1.0 MB/);

  const [cvRequest] = await Promise.all([
    page.context().waitForEvent('request', (request) => request.url().includes('/api/v1/files/')),
    pressButton(page, 'Open CV'),
  ]);
  expect(await (await fetch(cvRequest.url())).text()).toMatch(/^%PDF/);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Accept applicant');

  await expect(page.getByRole('button', { name: 'Reject instead' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
  const applicantPage = await openApp({ user: applicant, path: '/my-applications' });
  await expect(applicantPage.getByRole('button', { name: /Bookshop Assistant.*Accepted/ })).toBeVisible();
});

test('an application draft and its CV survive a restart', async ({ openApp }) => {
  const job = await postJob(await signUpEmployer(), { title: 'Piano Tuner' });
  const page = await openApp({ user: await signUpUser(), path: `/jobs/${job.id}` });
  await pressButton(page, 'Apply');
  await getField(page, 'Cover letter').fill('I have tuned pianos since 2019.');
  await chooseFiles(page, /^Choose your CV/, buildPdfFile());
  await expect(getVisibleText(page, 'PDF · 1.0 MB')).toBeVisible();

  await page.goto(`${process.env.APP_URL}/jobs/${job.id}`);
  await pressButton(page, 'Apply');

  await expect(getField(page, 'Cover letter')).toHaveValue('I have tuned pianos since 2019.');
  await pressButton(page, 'Send application');
  await expect(getVisibleText(page, 'Application sent')).toBeVisible();
});

test('a job draft survives a restart', async ({ openApp }) => {
  const page = await openApp({ user: await signUpEmployer() });
  await openJobForm(page);
  await getField(page, 'Title').fill('Ferry Captain');
  await pressButton(page, 'Location');
  await page.getByPlaceholder('State, city or area').fill('PH');
  await pressButton(page, 'Port Harcourt, Rivers');

  await page.reload();
  await openJobForm(page);

  await expect(getField(page, 'Title')).toHaveValue('Ferry Captain');
  await expect(page.getByRole('button', { name: 'Location: Port Harcourt, Rivers' })).toBeVisible();
});
