import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useReferenceData } from '../../../api';
import { useAppForm } from '../../../components/forms';
import { hasQueryContent, QueryFallbackScreen } from '../../../components/ui';
import { useLeaveOnSuccess } from '../../members';
import { updateProduct } from '../api';
import { ProductFormScreen } from '../components/ProductFormScreen';
import { buildProductSchema, toProductBody, toProductValues } from '../formSchemas';
import { useProductQuery, useRefreshProducts } from '../queries';

const TITLE = 'Edit product';

export function EditProductScreen({ route }) {
  const productQuery = useProductQuery(route.params.productId);
  if (!hasQueryContent(productQuery) || productQuery.isPlaceholderData) {
    return <QueryFallbackScreen title={TITLE} query={productQuery} />;
  }
  return <EditProductForm product={productQuery.data} />;
}

function EditProductForm({ product }) {
  const refreshProducts = useRefreshProducts();
  const { form, deleteFormDraft } = useAppForm({
    schema: buildProductSchema(useReferenceData().marketplace),
    defaultValues: toProductValues(product),
    draftName: `product:${product.id}`,
  });
  const mutation = useMutation({
    mutationFn: (values) => updateProduct(product.id, toProductBody(values)),
    onSuccess: refreshProducts,
  });

  // Leaving either saves or discards the changes, so the draft serves only to survive process death.
  const deleteDraftOnUnmount = useEffectEvent(deleteFormDraft);
  useEffect(() => () => void deleteDraftOnUnmount(), []);

  useLeaveOnSuccess(mutation, 'Changes saved.');

  return (
    <ProductFormScreen
      title={TITLE}
      submitLabel="Save changes"
      confirmDiscard
      {...{ form, mutation }}
      onSubmit={mutation.mutate}
    />
  );
}
