import { getActionTerms } from '../tasks';

const STATUS_BADGES = {
  active: { label: 'Active', tint: 'green' },
  paused: { label: 'Paused', tint: 'amber' },
  completed: { label: 'Completed', tint: 'blue' },
  cancelled: { label: 'Cancelled', tint: 'neutral' },
};

export function isLiveCampaign({ status }) {
  return status === 'active' || status === 'paused';
}

export function getStatusBadge(campaign) {
  return campaign.hiddenAt && isLiveCampaign(campaign)
    ? { label: 'Hidden', tint: 'rose' }
    : STATUS_BADGES[campaign.status];
}

/** "Followers for @tolu.styles" */
export function formatCampaignTitle(campaign) {
  return `${getActionTerms(campaign).resultName} for ${campaign.targetName}`;
}
