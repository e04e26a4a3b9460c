import { screen } from '@testing-library/react-native';

export const CV = { id: 'cv-1', fileName: 'Musa CV.pdf', contentType: 'application/pdf', sizeBytes: 240 * 2 ** 10 };

export const JOB = {
  id: 'job-1',
  createdAt: '2027-01-10T08:00:00Z',
  kind: 'job',
  type: 'full_time',
  category: 'design',
  title: 'Product Designer',
  companyName: 'Kora Pixel',
  description: 'Own the design of our savings app.',
  skills: ['Figma'],
  isRemote: false,
  state: 'Lagos',
  city: 'Yaba',
  salaryMinKobo: 45_000_000,
  salaryMaxKobo: 60_000_000,
  salaryPeriod: 'month',
  budgetKobo: null,
  deadline: '2099-01-31',
  isOpen: true,
  isScamFlagged: false,
  hiddenAt: null,
  hiddenReason: null,
  posterId: 'user-2',
  posterName: 'Tolu Example',
  poster: { id: 'user-2', name: 'Tolu Example', isIdentityVerified: false, createdAt: '2026-03-01T10:00:00Z' },
  applicationId: null,
  applicationStatus: null,
};

export const APPLICATION = {
  id: 'application-1',
  createdAt: '2027-01-10T09:00:00Z',
  status: 'pending',
  viewedAt: null,
  jobId: JOB.id,
  jobTitle: JOB.title,
  employerName: JOB.companyName,
  isJobOpen: true,
  applicant: { id: 'user-3', name: 'Musa Example', isIdentityVerified: false, createdAt: '2026-03-01T10:00:00Z' },
  coverLetter: 'I have designed three apps.',
  cv: CV,
  contact: { phoneNumber: '+2348030000002', whatsappNumber: '+2348030000002', contactEmail: null },
};

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}
