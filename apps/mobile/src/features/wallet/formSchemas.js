import { formatNaira } from '@ojaiki/shared';
import { z } from 'zod/v3';

import { buildAmountSchema, emailedCodeSchema } from '../../components/forms';
import { parseAccountNumber } from './banks';

/** `getRefusalMessage(amountKobo)` returns the message for an amount that is refused. */
function buildAmountFormSchema(getRefusalMessage) {
  const amount = buildAmountSchema().superRefine((amountKobo, context) => {
    const message = Number.isInteger(amountKobo) && getRefusalMessage(amountKobo);
    if (message) context.addIssue({ code: 'custom', message });
  });
  return z.object({ amount });
}

export function buildFundingSchema({ minFundingKobo, maxFundingKobo }) {
  return buildAmountFormSchema((amountKobo) => {
    if (amountKobo < minFundingKobo) return `The minimum is ${formatNaira(minFundingKobo)}.`;
    return amountKobo > maxFundingKobo ? `You can add up to ${formatNaira(maxFundingKobo)} at a time.` : null;
  });
}

function buildNewAccountSchema({ banks, length }) {
  return z.object({ bankCode: z.string(), accountNumber: z.string() }).superRefine((values, context) => {
    const bank = banks?.find(({ code }) => code === values.bankCode);
    const { message } = parseAccountNumber(values.accountNumber, { bank, length });
    if (!bank) context.addIssue({ code: 'custom', path: ['bankCode'], message: 'Choose a bank.' });
    if (message) context.addIssue({ code: 'custom', path: ['accountNumber'], message });
  });
}

/** The bank fields are validated only for a new account. */
export function buildWithdrawalSchema({ limits, options, banks, isNewAccount }) {
  const amountSchema = buildAmountFormSchema((amountKobo) => {
    const { balanceKobo, remainingDailyLimitKobo } = options;
    if (amountKobo < limits.minWithdrawalKobo) {
      return `The minimum withdrawal is ${formatNaira(limits.minWithdrawalKobo)}.`;
    }
    if (amountKobo > balanceKobo) return `That’s more than your balance of ${formatNaira(balanceKobo)}.`;
    if (amountKobo <= remainingDailyLimitKobo) return null;
    return remainingDailyLimitKobo < limits.minWithdrawalKobo
      ? 'You’ve reached today’s limit. It resets at midnight.'
      : `You can withdraw up to ${formatNaira(remainingDailyLimitKobo)} more today.`;
  });
  if (!isNewAccount) return amountSchema;
  return amountSchema.and(buildNewAccountSchema({ banks, length: limits.accountNumberLength }));
}

export const pinResetSchema = z.object({ code: emailedCodeSchema });
