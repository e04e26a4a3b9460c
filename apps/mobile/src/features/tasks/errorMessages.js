export const TASK_ERROR_MESSAGES = {
  own_campaign: 'This is your own campaign, so you can’t do it.',
  already_paid: 'You’ve done this task and been paid.',
  proof_pending: 'Your proof is waiting for review.',
  dispute_open: 'Our team is looking at your dispute.',
  no_attempts_left: 'Your proof was rejected twice, so you can’t submit again.',
  target_already_taken: 'You’ve already taken this task in another campaign, and it pays only once.',
  campaign_paused: 'The advertiser has paused this task.',
  campaign_closed: 'This task has ended.',
  no_slots_left: 'All the slots are taken. One may open up later.',
  reservation_limit: 'You’re holding as many slots as you can. Finish or release one to save this task.',
  rejection_final: 'The time to respond to this rejection has passed.',
  dispute_used: 'You’ve already disputed this task once.',
};
