import { Button, Card, Text } from '@ojaiki/mobile/src/components/ui';
import { Modal, ScrollView } from 'react-native';
import { create } from 'zustand';

const useDialogStore = create(() => ({ dialog: null }));

/** Stands in for a system dialog. Resolves with the `value` of the `{ label, value }` option that is pressed. */
export function showChoiceDialog({ title, message, options }) {
  return new Promise((resolve) => useDialogStore.setState({ dialog: { title, message, options, resolve } }));
}

export function ChoiceDialogHost() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  function chooseOption(option) {
    useDialogStore.setState({ dialog: null });
    dialog.resolve(option.value);
  }

  return (
    <Modal transparent>
      <ScrollView
        style={{ backgroundColor: 'rgba(0, 0, 0, 0.5)' }}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 24 }}
      >
        <Card>
          <Text variant="heading">{dialog.title}</Text>
          <Text color="muted">{dialog.message}</Text>
          {dialog.options.map((option) => (
            <Button key={option.label} variant="secondary" label={option.label} onPress={() => chooseOption(option)} />
          ))}
        </Card>
      </ScrollView>
    </Modal>
  );
}
