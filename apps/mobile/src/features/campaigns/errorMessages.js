export const TARGET_ERROR_MESSAGES = {
  no_link: 'We couldn’t find a link in that. Use Share, then Copy link, on your page or post.',
  multiple_links: 'That has more than one link. Keep only the one to advertise.',
  missing_page: 'That’s only the site’s address. Paste the link to your page or post.',
  not_a_page: 'That link doesn’t lead to a profile, post, channel or group.',
  malformed_link: 'That link looks broken. Copy it again.',
  redirect_link: 'That link leads to another site. Paste the link to your page or post.',
  shortened_link: 'Shortened links hide where they go. Open it, then copy the full link.',
  store_link: 'App store pages can’t be advertised on Ojaiki.',
  unsupported_host: 'That link isn’t on one of the platforms below.',
  unsupported_scheme: 'Use the web link, which starts with https://.',
  platform_disabled: 'Campaigns on that platform aren’t available right now.',
  platform_mismatch: 'That link is on another platform than the one you chose.',
};

export const CAMPAIGN_ERROR_MESSAGES = {
  ...TARGET_ERROR_MESSAGES,
  unsupported_action: 'Choose an action that this platform has.',
  insufficient_balance: 'Your balance is too low for this campaign.',
  campaign_finished: 'This campaign has already ended.',
  refund_changed: 'Someone has just taken a slot, so the refund changed. Check it and try again.',
  submission_decided: 'That proof has already been reviewed.',
  review_expired: 'The time to review has passed, so that proof is approved automatically.',
};
