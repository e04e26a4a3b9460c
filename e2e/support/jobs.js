import { callApi } from './api.js';
import { purchaseMembership } from './membership.js';
import { uploadFile } from './uploads.js';
import { signUpUser } from './users.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getFutureDate(dayCount = 14) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export async function signUpEmployer(fields) {
  const employer = await signUpUser({ name: 'Tolu Example', ...fields });
  await purchaseMembership(employer);
  return employer;
}

export function postJob(employer, fields) {
  return callApi(employer, 'POST', '/jobs', {
    kind: 'job',
    type: 'full_time',
    category: 'other',
    description: 'Join a friendly team of twelve people.',
    state: 'Lagos',
    city: 'Ikeja',
    salaryMinKobo: 15_000_000,
    salaryMaxKobo: 20_000_000,
    deadline: getFutureDate(),
    ...fields,
  });
}

export async function applyToJob(applicant, job, fields) {
  return callApi(applicant, 'POST', `/jobs/${job.id}/applications`, {
    coverLetter: 'I have done this work for three years.',
    cvId: await uploadFile(applicant, 'cv'),
    ...fields,
  });
}

export function openJobsTab(page) {
  return page.getByRole('tab', { name: 'Jobs' }).click();
}

export function searchJobs(page, query) {
  return page.getByPlaceholder('Title, skill or company').fill(query);
}
