import { useMutation } from '@tanstack/react-query';

import { useReferenceData } from '../../../api';
import { useLeaveOnSuccess } from '../../../components/forms';
import { hasQueryContent, QueryFallbackScreen } from '../../../components/ui';
import { useEditForm } from '../../members';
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
  const { form } = useEditForm({
    schema: buildProductSchema(useReferenceData().marketplace),
    defaultValues: toProductValues(product),
    draftName: `product:${product.id}`,
  });
  const mutation = useMutation({
    mutationFn: (values) => updateProduct(product.id, toProductBody(values)),
    onSuccess: refreshProducts,
  });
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
