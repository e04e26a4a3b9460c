import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  findCachedItem,
  invalidateQueryRoots,
  updateCachedItems,
  useIdempotentMutation,
  usePagedQuery,
} from '../../api';
import { SIGNED_PHOTO_OPTIONS } from '../tasks';
import * as api from './api';

const campaignKeys = {
  lists: ['campaigns', 'list'],
  detail: (campaignId) => ['campaigns', 'detail', campaignId],
  proofs: (campaignId, status) => ['campaigns', 'proofs', campaignId, status],
};

export function buildTargetQueryOptions(text) {
  return {
    queryKey: ['campaignTarget', text.trim()],
    queryFn: () => api.previewTarget(text),
    enabled: text.trim() !== '',
    staleTime: Infinity,
    meta: { isPersisted: false },
  };
}

export function useCreateCampaignMutation({ name, onCreated }) {
  const queryClient = useQueryClient();
  const invalidateCampaigns = () => invalidateQueryRoots(queryClient, ['campaigns', 'wallet', 'home']);
  return useIdempotentMutation({
    name,
    // A refusal can mean that the balance on screen is out of date.
    send: (body, requestConfig) => api.createCampaign(body, requestConfig).finally(invalidateCampaigns),
    onCreated: (campaignId, campaign) => {
      if (campaign) queryClient.setQueryData(campaignKeys.detail(campaignId), campaign);
      else invalidateCampaigns();
      onCreated(campaignId);
    },
  });
}

export function useCampaignsQuery(isLive) {
  return usePagedQuery({
    queryKey: [...campaignKeys.lists, isLive],
    fetchPage: (cursor) => api.fetchCampaigns({ isLive, cursor }),
  });
}

export function useCampaignQuery(campaignId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: campaignKeys.detail(campaignId),
    queryFn: () => api.fetchCampaign(campaignId),
    placeholderData: () => findCachedItem(queryClient, campaignKeys.lists, campaignId),
  });
}

export function useProofsQuery(campaignId, status) {
  return usePagedQuery({
    queryKey: campaignKeys.proofs(campaignId, status),
    fetchPage: (cursor) => api.fetchProofs(campaignId, { status, cursor }),
    ...SIGNED_PHOTO_OPTIONS,
  });
}

function useStatusMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (campaign) => queryClient.setQueryData(campaignKeys.detail(campaign.id), campaign),
    onSettled: () => invalidateQueryRoots(queryClient, ['campaigns', 'wallet', 'home']),
  });
}

export function usePauseMutation(campaignId) {
  return useStatusMutation((isPaused) => (isPaused ? api.pauseCampaign(campaignId) : api.resumeCampaign(campaignId)));
}

export function useCancelMutation(campaignId) {
  return useStatusMutation((expectedRefundKobo) => api.cancelCampaign(campaignId, expectedRefundKobo));
}

/** Its variables include `submissionIds`, which leave the queue on success without waiting for the refetch. */
function useReviewMutation(campaignId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (_result, { submissionIds }) =>
      updateCachedItems(queryClient, campaignKeys.proofs(campaignId, 'pending'), (proofs) =>
        proofs.filter((proof) => !submissionIds.includes(proof.id)),
      ),
    onSettled: () => invalidateQueryRoots(queryClient, ['campaigns']),
  });
}

export function useApproveMutation(campaignId) {
  return useReviewMutation(campaignId, ({ submissionIds }) => api.approveSubmission(submissionIds[0]));
}

export function useBatchApproveMutation(campaignId) {
  return useReviewMutation(campaignId, ({ submissionIds }) => api.approveSubmissions(campaignId, submissionIds));
}

export function useRejectMutation(campaignId) {
  return useReviewMutation(campaignId, ({ submissionIds, reason }) => api.rejectSubmission(submissionIds[0], reason));
}
