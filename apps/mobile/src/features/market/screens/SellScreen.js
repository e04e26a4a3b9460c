import { useAccount, useIdempotentMutation, useReferenceData } from '../../../api';
import { useAppForm } from '../../../components/forms';
import { showToast } from '../../../stores/toast';
import { ContactMethodFields, useContactMethod } from '../../members';
import { createProduct } from '../api';
import { ProductFormScreen } from '../components/ProductFormScreen';
import { buildProductSchema, toProductBody, toProductValues } from '../formSchemas';
import { useRefreshProducts } from '../queries';

export function SellScreen({ navigation }) {
  const { state, city } = useAccount();
  const contactMethod = useContactMethod();
  const refreshProducts = useRefreshProducts();
  const { form, deleteFormDraft } = useAppForm({
    schema: buildProductSchema(useReferenceData().marketplace, contactMethod.shape),
    defaultValues: { ...toProductValues({ state, city }), ...contactMethod.defaultValues },
    draftName: 'sell',
  });
  const mutation = useIdempotentMutation({
    name: 'sell',
    send: async (values, requestConfig) => {
      await contactMethod.publish(values);
      return createProduct(toProductBody(values), requestConfig);
    },
    onCreated: (productId, product) => {
      deleteFormDraft();
      refreshProducts(product);
      navigation.replace('ProductDetail', { productId });
      showToast({ message: 'Your item is live. Buyers will contact you directly.' });
    },
  });

  return (
    <ProductFormScreen title="Sell an item" submitLabel="Post item" {...{ form, mutation }} onSubmit={mutation.mutate}>
      <ContactMethodFields />
    </ProductFormScreen>
  );
}
