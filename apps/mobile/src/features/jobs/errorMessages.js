export const JOB_ERROR_MESSAGES = {
  job_closed: 'This job has closed, so it no longer takes applications or changes.',
  own_job: 'You can’t apply to your own post.',
  already_applied: 'You’ve already applied. Follow it in My applications.',
  upload_not_found: 'We no longer have this file. Choose your CV again.',
  salary_range_reversed: 'This must be at least the lower amount.',
  deadline_passed: 'Choose today or a later date.',
  deadline_too_far: 'Choose a date within the next six months.',
  query_without_words: 'Type a job title, skill or company.',
  alert_limit_reached: 'You have as many alerts as we allow. Delete one to add another.',
};
