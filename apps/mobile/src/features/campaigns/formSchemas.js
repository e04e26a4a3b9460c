import { AMOUNT_ERROR_MESSAGES, formatNaira, normalizeText, parseNairaAmount } from '@ojaiki/shared';
import { z } from 'zod/v3';

import { buildParsedSchema, buildTextSchema } from '../../components/forms';

const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

function parseReward(text, { minRewardKobo, maxRewardKobo }) {
  const { amountKobo, error } = parseNairaAmount(text);
  if (error) return { message: AMOUNT_ERROR_MESSAGES[error] };
  if (amountKobo < minRewardKobo) return { message: `The minimum reward is ${formatNaira(minRewardKobo)}.` };
  if (amountKobo > maxRewardKobo) return { message: `The maximum reward is ${formatNaira(maxRewardKobo)}.` };
  return amountKobo % 100 === 0 ? { value: amountKobo } : { message: 'Use whole naira, with no kobo.' };
}

function parseQuantity(text, { minQuantity, maxQuantity }) {
  const digits = normalizeText(text);
  if (!WHOLE_NUMBER.test(digits)) return { message: 'Enter a whole number, like 200.' };
  const quantity = Number(digits.replace(/\D/g, ''));
  if (quantity < minQuantity) return { message: `The minimum is ${minQuantity} people.` };
  if (quantity > maxQuantity) return { message: `The maximum is ${maxQuantity.toLocaleString('en-US')} people.` };
  return { value: quantity };
}

export function buildCampaignSchema(limits) {
  return z.object({
    targetUrl: buildTextSchema({
      maxLength: limits.maxTargetTextLength,
      requiredMessage: 'Paste the link to your page or post.',
    }),
    platform: z.string().min(1, 'Choose a platform.'),
    action: z.string().min(1, 'Choose what people should do.'),
    rewardKobo: buildParsedSchema((text) => parseReward(text, limits)),
    quantity: buildParsedSchema((text) => parseQuantity(text, limits)),
    targetName: buildTextSchema({ maxLength: limits.maxTargetNameLength }).transform((text) => text ?? ''),
    instructions: buildTextSchema({ maxLength: limits.maxInstructionsLength }).transform((text) => text ?? ''),
  });
}

/** The form's values, empty or copied from `campaign`. */
export function buildCampaignValues(campaign) {
  return {
    targetUrl: campaign?.targetUrl ?? '',
    platform: campaign?.platform ?? '',
    action: campaign?.action ?? '',
    rewardKobo: campaign ? String(campaign.rewardKobo / 100) : '',
    quantity: campaign ? String(campaign.quantity) : '',
    // A name that is part of the link was derived from it, and will be again.
    targetName:
      campaign && !campaign.targetUrl.includes(campaign.targetName.replace('@', '')) ? campaign.targetName : '',
    instructions: campaign?.instructions ?? '',
  };
}

/** The cost of the typed reward and quantity, or null while either is invalid. The server computes it again. */
export function computeCost({ rewardText, quantityText }, limits) {
  const rewardKobo = parseReward(rewardText, limits).value;
  const quantity = parseQuantity(quantityText, limits).value;
  if (!rewardKobo || !quantity) return null;
  const budgetKobo = rewardKobo * quantity;
  const feeKobo = (budgetKobo * limits.feePercent) / 100;
  return { rewardKobo, quantity, budgetKobo, feeKobo, totalKobo: budgetKobo + feeKobo };
}

export function buildRejectionSchema(limits) {
  return z.object({
    reason: buildTextSchema({ maxLength: limits.maxNoteLength, requiredMessage: 'Choose or write a reason.' }),
  });
}
