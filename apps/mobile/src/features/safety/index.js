export { HiddenNotice, ScamWarning } from './components/Notices';
export { SafetyMenu } from './components/SafetyMenu';
export { VerifiedBadge, VerifiedIcon } from './components/VerifiedBadge';

export const safetyScreens = [];
