import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { getErrorMessage } from '../../api';
import { spacing, useTheme } from '../../theme';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Stack } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const ROWS_STYLE = { marginHorizontal: -spacing.lg, marginTop: -spacing.sm };

/** A menu. Each of `actions` is a ListRow's props; pressing one closes the sheet. */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <View style={ROWS_STYLE}>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A single choice among `options`, each `{ value, label }` with an optional `subtitle`, `icon` and `tint`. */
export function OptionSheet({ options, value, onSelect, ...sheetProps }) {
  const { colors } = useTheme();
  const actions = options.map(({ value: optionValue, label, subtitle, icon, tint }) => ({
    title: label,
    subtitle,
    icon,
    tint,
    role: 'radio',
    'aria-checked': optionValue === value,
    trailing: optionValue === value ? <Check size={20} color={colors.link} /> : null,
    onPress: () => onSelect(optionValue),
  }));
  return <ActionSheet actions={actions} {...sheetProps} />;
}

/** Asks before an action. With `mutation`, it shows that mutation's progress and error. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  onConfirm,
  mutation,
  errorMessages,
  children,
  ...sheetProps
}) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {mutation?.error && <ErrorBanner message={getErrorMessage(mutation.error.code, errorMessages)} />}
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={mutation?.isPending}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
      </Stack>
    </Sheet>
  );
}
