import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { buildErrorResponse, NETWORK_ERROR, renderScreen } from '../../../test';
import { apiClient, useIdempotentMutation } from '../../api';
import { AmountField, buildAmountSchema, FormScreen, SelectField, useAppForm } from '.';

const KEY = 'key-1';
const schema = z.object({ amount: buildAmountSchema(), bank: z.string() });
const BANKS = [
  { value: '058', label: 'GTBank' },
  { value: '057', label: 'Zenith' },
];

function renderForm({ api, isOffline } = {}) {
  const onCreated = jest.fn();
  function PaymentScreen() {
    const { form } = useAppForm({ schema, defaultValues: { amount: '', bank: '' }, draftName: 'payment' });
    const send = ({ amount, bank }, config) => apiClient.post('/payments', { amountKobo: amount, bank }, config);
    const mutation = useIdempotentMutation({ name: 'payment', send, onCreated });
    return (
      <FormScreen
        title="Payment"
        form={form}
        submitLabel="Pay"
        onSubmit={mutation.mutate}
        mutation={mutation}
        fieldNames={{ amountKobo: 'amount' }}
      >
        <AmountField name="amount" label="Amount" />
        <SelectField
          name="bank"
          label="Bank"
          searchOptions={(text) => BANKS.filter((bank) => bank.label.includes(text))}
          getLabel={(value) => BANKS.find((bank) => bank.value === value).label}
        />
      </FormScreen>
    );
  }
  const services = { generateUuid: jest.fn(() => 'key-2').mockReturnValueOnce(KEY) };
  return { onCreated, ...renderScreen('Payment', { component: PaymentScreen, api, services, isOffline }) };
}

async function submitAmount(user) {
  await user.paste(screen.getByLabelText('Amount'), '5k');
  await user.press(screen.getByRole('button', { name: 'Pay' }));
}

test('sends the parsed amount', async () => {
  const { user, getRequests } = renderForm({ api: { 'POST /payments': { id: 'payment-1' } } });

  await submitAmount(user);

  await waitFor(() => expect(getRequests('POST /payments')[0].body.amountKobo).toBe(500_000));
});

test('shows the option chosen from a searched list', async () => {
  const { user } = renderForm();

  await user.press(screen.getByRole('button', { name: 'Bank' }));
  await user.paste(await screen.findByLabelText('Search'), 'Zen');
  await user.press(screen.getByRole('button', { name: 'Zenith' }));

  expect(await screen.findByRole('button', { name: 'Bank: Zenith' })).toBeOnTheScreen();
});

test('shows a server error beside its field', async () => {
  const response = buildErrorResponse(422, 'validation_failed', { amountKobo: 'too_large' });
  const { user } = renderForm({ api: { 'POST /payments': response } });

  await submitAmount(user);

  expect(await screen.findByText('This is too high.')).toBeOnTheScreen();
});

test('disables submission while offline', () => {
  renderForm({ isOffline: true });

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('restores its draft on the next mount', async () => {
  const { user, unmount } = renderForm();
  await user.paste(screen.getByLabelText('Amount'), '5k');
  unmount();

  renderForm();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5k');
});

test('completes from the server’s record after a lost response', async () => {
  const api = { 'POST /payments': NETWORK_ERROR, [`GET /idempotency-keys/${KEY}`]: { resourceId: 'payment-1' } };
  const { user, onCreated } = renderForm({ api });

  await submitAmount(user);

  await waitFor(() => expect(onCreated).toHaveBeenCalledWith('payment-1', undefined));
});

test('resends the same key after a request that never arrived', async () => {
  const api = {
    'POST /payments': NETWORK_ERROR,
    [`GET /idempotency-keys/${KEY}`]: buildErrorResponse(404, 'not_found'),
  };
  const { user, getRequests } = renderForm({ api });
  await submitAmount(user);
  await screen.findByText(/We haven’t received this yet/);

  await user.press(screen.getByRole('button', { name: 'Pay' }));

  await screen.findByText(/We haven’t received this yet/);
  expect(getRequests('POST /payments').map((request) => request.headers['Idempotency-Key'])).toEqual([KEY, KEY]);
});

test('says that it is checking after a restart with a stored key', async () => {
  const pendingResponse = () => new Promise(() => {});
  const { user, unmount, getRequests } = renderForm({ api: { 'POST /payments': pendingResponse } });
  await submitAmount(user);
  await waitFor(() => expect(getRequests('POST /payments')).toHaveLength(1));
  unmount();

  renderForm({ api: { [`GET /idempotency-keys/${KEY}`]: pendingResponse } });

  expect(await screen.findByText(/checking whether that went through/)).toBeOnTheScreen();
});
