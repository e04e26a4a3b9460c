import facebookLogo from '@iconify-icons/simple-icons/facebook';
import instagramLogo from '@iconify-icons/simple-icons/instagram';
import telegramLogo from '@iconify-icons/simple-icons/telegram';
import tiktokLogo from '@iconify-icons/simple-icons/tiktok';
import whatsappLogo from '@iconify-icons/simple-icons/whatsapp';
import xLogo from '@iconify-icons/simple-icons/x';
import youtubeLogo from '@iconify-icons/simple-icons/youtube';

import { createLogoIcon } from '../../components/ui';

const BLACK_BRAND_COLOR = '#111827';

function definePlatform(name, logo, color, handleLabel = `Your ${name} username`) {
  const Logo = createLogoIcon(logo);
  const isBlack = color === BLACK_BRAND_COLOR;
  // A black logo takes the text colour instead, so that it shows in dark mode.
  const BrandLogo = isBlack ? Logo : ({ size }) => <Logo size={size} color={color} />;
  return { name, Logo, BrandLogo, color, isBlack, handleLabel };
}

export const PLATFORMS = {
  instagram: definePlatform('Instagram', instagramLogo, '#E1306C'),
  tiktok: definePlatform('TikTok', tiktokLogo, BLACK_BRAND_COLOR),
  youtube: definePlatform('YouTube', youtubeLogo, '#E60000'),
  facebook: definePlatform('Facebook', facebookLogo, '#1877F2', 'Your name on Facebook'),
  x: definePlatform('X', xLogo, BLACK_BRAND_COLOR),
  whatsapp: definePlatform('WhatsApp', whatsappLogo, '#1DA851', 'Your WhatsApp name or number'),
  telegram: definePlatform('Telegram', telegramLogo, '#229ED9'),
};

export const ACTIONS = {
  follow: { verb: 'Follow', resultName: 'Followers' },
  subscribe: { verb: 'Subscribe', resultName: 'Subscribers' },
  like: { verb: 'Like', resultName: 'Likes' },
  comment: { verb: 'Comment', resultName: 'Comments' },
  share: { verb: 'Share', resultName: 'Shares' },
  review: { verb: 'Review', resultName: 'Reviews' },
};

const CHAT_ACTIONS = {
  subscribe: { verb: 'Join', resultName: 'Members' },
  like: { verb: 'React', resultName: 'Reactions' },
};
const PLATFORM_ACTIONS = {
  x: { share: { verb: 'Repost', resultName: 'Reposts' } },
  whatsapp: CHAT_ACTIONS,
  telegram: CHAT_ACTIONS,
};

/** The platform's own words for an action. */
export function getActionTerms({ platform, action }) {
  return PLATFORM_ACTIONS[platform]?.[action] ?? ACTIONS[action];
}

/** "Follow on Instagram" */
export function formatTaskTitle(task) {
  return `${getActionTerms(task).verb} on ${PLATFORMS[task.platform].name}`;
}

export function formatTargetUrl(url) {
  return url.replace('https://', '');
}

export function isOpinionTask({ action }) {
  return action === 'comment' || action === 'review';
}

export function isWhatsAppGroupTask({ platform, action }) {
  return platform === 'whatsapp' && action === 'subscribe';
}
