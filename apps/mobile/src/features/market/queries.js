import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { findCachedItem, showErrorToast, updateCachedItems, useAccount, usePagedQuery } from '../../api';
import { showToast } from '../../stores/toast';
import { memberKeys } from '../members';
import * as api from './api';

const productKeys = {
  lists: ['products', 'list'],
  feed: (params) => ['products', 'list', 'feed', params],
  own: ['products', 'list', 'own'],
  saved: ['products', 'list', 'saved'],
  detail: (productId) => ['products', 'detail', productId],
};

export function useProductFeedQuery(params) {
  return usePagedQuery({
    queryKey: productKeys.feed(params),
    fetchPage: (cursor) => api.fetchProducts({ ...params, cursor }),
    meta: { isPersisted: !params.query },
  });
}

export function useOwnProductsQuery() {
  return usePagedQuery({ queryKey: productKeys.own, fetchPage: api.fetchOwnProducts });
}

export function useSavedProductsQuery() {
  return usePagedQuery({ queryKey: productKeys.saved, fetchPage: api.fetchSavedProducts });
}

function findCachedProduct(queryClient, account, productId) {
  const ownProduct = findCachedItem(queryClient, productKeys.own, productId);
  return ownProduct ? { ...ownProduct, seller: account } : findCachedItem(queryClient, productKeys.lists, productId);
}

export function useProductQuery(productId) {
  const queryClient = useQueryClient();
  const account = useAccount();
  return useQuery({
    queryKey: productKeys.detail(productId),
    queryFn: () => api.fetchProduct(productId),
    placeholderData: () => findCachedProduct(queryClient, account, productId),
  });
}

/** Returns a function that refreshes what a seller's change affects, and caches `product` if it is given. */
export function useRefreshProducts() {
  const queryClient = useQueryClient();
  return (product) => {
    if (product) queryClient.setQueryData(productKeys.detail(product.id), product);
    queryClient.invalidateQueries({ queryKey: productKeys.lists });
    queryClient.invalidateQueries({ queryKey: memberKeys.all });
  };
}

// The other rows keep their identity, so their memoised components do not render again.
function updateCachedProduct(queryClient, productId, changes) {
  const updateItem = (product) => (product?.id === productId ? { ...product, ...changes } : product);
  updateCachedItems(queryClient, productKeys.lists, (products) => products.map(updateItem));
  queryClient.setQueryData(productKeys.detail(productId), updateItem);
}

/** Takes `{ productId, isSaved }`, and shows the change before the server confirms it. */
export function useSaveProductMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    // Sends quick taps in order, so that the last one wins.
    scope: { id: 'saveProduct' },
    mutationFn: ({ productId, isSaved }) => api.setProductSaved(productId, isSaved),
    onMutate: ({ productId, isSaved }) => updateCachedProduct(queryClient, productId, { isSaved }),
    onSuccess: async () => {
      // Invalidation alone would reuse a first fetch that started before the change.
      await queryClient.cancelQueries({ queryKey: productKeys.saved });
      queryClient.invalidateQueries({ queryKey: productKeys.saved });
    },
    onError: (error, { productId, isSaved }) => {
      updateCachedProduct(queryClient, productId, { isSaved: !isSaved });
      showErrorToast(error);
    },
  });
}

/** Takes `{ productId, status }`. */
export function useProductStatusMutation() {
  const queryClient = useQueryClient();
  const refreshProducts = useRefreshProducts();
  return useMutation({
    mutationFn: ({ productId, status }) => api.setProductStatus(productId, status),
    onSuccess: (_data, { productId, status }) => {
      updateCachedProduct(queryClient, productId, { status });
      refreshProducts();
      showToast({ message: status === 'sold' ? 'Marked as sold. Well done!' : 'It’s back in the Market.' });
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useDeleteProductMutation() {
  const queryClient = useQueryClient();
  const refreshProducts = useRefreshProducts();
  return useMutation({
    mutationFn: api.deleteProduct,
    onSuccess: (_data, productId) => {
      updateCachedItems(queryClient, productKeys.lists, (products) => products.filter(({ id }) => id !== productId));
      queryClient.invalidateQueries({ queryKey: productKeys.detail(productId), refetchType: 'none' });
      refreshProducts();
      showToast({ message: 'Product deleted.' });
    },
  });
}
