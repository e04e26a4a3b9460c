import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';
import { deleteDraft, getDraft, saveDraft } from '../stores/drafts';
import { useUserId } from '../stores/session';
import { apiClient } from './client';
import { ApiError, isOutcomeUnknown } from './errors';

const CHECK_INTERVAL_MS = 3000;
const NOT_RECEIVED_ERROR = new ApiError({ code: 'request_not_received' });

/** @returns {Promise<import('@ojaiki/shared/api-schema').components['schemas']['IdempotencyResult']>} */
function fetchIdempotencyResult(key) {
  return apiClient.get(`/idempotency-keys/${key}`);
}

function needsOutcomeCheck(error) {
  return isOutcomeUnknown(error) || error.code === 'idempotency_key_reused';
}

/**
 * A mutation that creates its resource at most once, across retries, lost responses and restarts.
 *
 * The key is stored under `name` before `send(variables, requestConfig)` runs, and deleted once the resource is
 * known to exist. After an unknown outcome, and on mounting with a stored key, the hook asks the server what the key
 * created. `onCreated(resourceId, resource)` has no `resource` when it follows such a check.
 */
export function useIdempotentMutation({ name, send, onCreated }) {
  const { generateUuid } = useServices();
  const userId = useUserId();
  const draftName = `idempotencyKey:${name}`;

  const sendMutation = useMutation({
    mutationFn: async (variables) => {
      const key = getDraft(userId, draftName) ?? generateUuid();
      await saveDraft(userId, draftName, key);
      return send(variables, { headers: { 'Idempotency-Key': key } });
    },
  });
  const checkMutation = useMutation({
    mutationFn: fetchIdempotencyResult,
    networkMode: 'online',
    retry: (_failureCount, error) => isOutcomeUnknown(error),
    retryDelay: CHECK_INTERVAL_MS,
  });

  // Callbacks passed to `mutate` do not run after unmounting, which leaves the key for the next mount to check.
  function completeCreation(resourceId, resource) {
    deleteDraft(userId, draftName);
    onCreated(resourceId, resource);
  }

  function checkOutcome() {
    const key = getDraft(userId, draftName);
    if (key) checkMutation.mutate(key, { onSuccess: ({ resourceId }) => completeCreation(resourceId) });
  }

  function mutate(variables) {
    checkMutation.reset();
    sendMutation.mutate(variables, {
      onSuccess: (resource) => completeCreation(resource.id, resource),
      onError: (error) => needsOutcomeCheck(error) && checkOutcome(),
    });
  }

  const checkOutcomeOnMount = useEffectEvent(checkOutcome);
  useEffect(() => checkOutcomeOnMount(), []);

  function getError() {
    if (!sendMutation.error || !needsOutcomeCheck(sendMutation.error)) return sendMutation.error;
    return checkMutation.isError ? NOT_RECEIVED_ERROR : null;
  }

  return {
    mutate,
    reset: sendMutation.reset,
    error: getError(),
    isPending: sendMutation.isPending || checkMutation.isPending,
    isChecking: checkMutation.isPending,
    isSuccess: sendMutation.isSuccess || checkMutation.isSuccess,
  };
}
