import { formatNaira, parseNairaAmount } from '@ojaiki/shared';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { IconButton, Input, Text } from '../ui';
import { FieldFrame } from './Field';

/** `characterLimit` shows a counter. It never cuts the text: the form's schema refuses a longer value. */
export function TextField({ name, label, isOptional, hint, characterLimit, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  const characterCount = [...value].length;
  const counter = characterLimit && (
    <Text variant="small" color={characterCount > characterLimit ? 'danger' : 'muted'}>
      {`${characterCount.toLocaleString('en-US')} / ${characterLimit.toLocaleString('en-US')}`}
    </Text>
  );
  return (
    <FieldFrame {...{ label, isOptional, hint, counter }} errorMessage={fieldState.error?.message}>
      <Input {...{ ref, label, value, onBlur }} onChangeText={onChange} hasError={fieldState.invalid} {...inputProps} />
    </FieldFrame>
  );
}

export function EmailField(props) {
  return <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PhoneField(props) {
  return <TextField inputMode="tel" autoComplete="tel" placeholder="0803 000 0001" {...props} />;
}

export function CodeField(props) {
  return <TextField inputMode="numeric" autoComplete="one-time-code" placeholder="6 digits" {...props} />;
}

export function PasswordField({ isNew, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** Echoes the amount that the text was read as. */
export function AmountField({ name, hint, ...props }) {
  const { amountKobo } = parseNairaAmount(useWatch({ name }));
  return (
    <TextField
      name={name}
      inputMode="decimal"
      hint={[amountKobo && formatNaira(amountKobo), hint].filter(Boolean).join(' · ')}
      leading={
        <Text weight="semibold" color="muted">
          ₦
        </Text>
      }
      {...props}
    />
  );
}
