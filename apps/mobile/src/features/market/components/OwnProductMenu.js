import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionSheet, Button, ConfirmSheet, IconButton, Row } from '../../../components/ui';
import { useDeleteProductMutation, useProductStatusMutation } from '../queries';

function useOwnerActions(product) {
  const navigation = useNavigation();
  const statusMutation = useProductStatusMutation();
  const isSold = product.status === 'sold';
  return {
    isChangingStatus: statusMutation.isPending,
    editAction: {
      title: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate('EditProduct', { productId: product.id }),
    },
    statusAction: {
      title: isSold ? 'List again' : 'Mark as sold',
      icon: isSold ? RotateCcw : CircleCheck,
      onPress: () => statusMutation.mutate({ productId: product.id, status: isSold ? 'active' : 'sold' }),
    },
  };
}

/** The footer that a seller sees in place of their own contact buttons. */
export function OwnProductBar({ product }) {
  const { editAction, statusAction, isChangingStatus } = useOwnerActions(product);
  return (
    <Row>
      <Button label={editAction.title} icon={editAction.icon} variant="secondary" fill onPress={editAction.onPress} />
      <Button label={statusAction.title} fill={2} isBusy={isChangingStatus} onPress={statusAction.onPress} />
    </Row>
  );
}

/** The ⋯ button of the user's own product. Other props go to its IconButton. */
export function OwnProductMenu({ product, onDeleted, ...buttonProps }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { editAction, statusAction } = useOwnerActions(product);
  const deleteMutation = useDeleteProductMutation();
  const deleteAction = { title: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') };
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Manage ${product.title}`}
        onPress={() => setOpenSheet('menu')}
        {...buttonProps}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={product.title}
        actions={[editAction, statusAction, deleteAction]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title="Delete this product?"
        subtitle="It goes for good, with its photos."
        confirmLabel="Delete product"
        isDestructive
        mutation={deleteMutation}
        onConfirm={() => deleteMutation.mutate(product.id, { onSuccess: onDeleted })}
        onClose={closeSheet}
      />
    </>
  );
}
