import { apiClient } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SearchPage_ProductSummary_']>} */
export function fetchProducts(params) {
  return apiClient.get('/products', { params });
}

/** @returns {Promise<Schemas['Page_OwnProduct_']>} */
export function fetchOwnProducts(cursor) {
  return apiClient.get('/products/mine', { params: { cursor } });
}

/** @returns {Promise<Schemas['Page_ProductSummary_']>} */
export function fetchSavedProducts(cursor) {
  return apiClient.get('/saved-products', { params: { cursor } });
}

/** @returns {Promise<Schemas['ProductDetail']>} */
export function fetchProduct(productId) {
  return apiClient.get(`/products/${productId}`);
}

/**
 * @param {Schemas['ProductFields']} body
 * @returns {Promise<Schemas['ProductDetail']>}
 */
export function createProduct(body, requestConfig) {
  return apiClient.post('/products', body, requestConfig);
}

/**
 * @param {Schemas['ProductFields']} body
 * @returns {Promise<Schemas['ProductDetail']>}
 */
export function updateProduct(productId, body) {
  return apiClient.put(`/products/${productId}`, body);
}

/** @returns {Promise<void>} */
export function setProductStatus(productId, status) {
  return apiClient.put(`/products/${productId}/status`, { status });
}

/** @returns {Promise<void>} */
export function deleteProduct(productId) {
  return apiClient.delete(`/products/${productId}`);
}

/** @returns {Promise<void>} */
export function setProductSaved(productId, isSaved) {
  return isSaved ? apiClient.put(`/saved-products/${productId}`) : apiClient.delete(`/saved-products/${productId}`);
}
