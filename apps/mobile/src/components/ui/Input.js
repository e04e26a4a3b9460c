import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { createStyles, MAX_FONT_SCALE, radii, sizes, spacing, textVariants, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Sheet';

/** A bordered text input. Forms use TextField, which adds the label, the error and the form's state. */
export function Input({ label, leading, trailing, hasError, onBlur, boxStyle, ...props }) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const { SheetTextInput } = useServices();
  const NativeInput = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, boxStyle, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <NativeInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, leading && styles.afterLeading, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function SearchInput({ value, onChangeText, label = 'Search', style, ...props }) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  return (
    <Input
      role="searchbox"
      label={label}
      value={value}
      onChangeText={onChangeText}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      boxStyle={[styles.search, style]}
      leading={<Search size={18} color={colors.muted} />}
      trailing={
        value ? <IconButton icon={X} label="Clear search" color="muted" onPress={() => onChangeText('')} /> : null
      }
      {...props}
    />
  );
}

export const useInputStyles = createStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  search: { minHeight: 46, borderColor: colors.buttonBorder },
  leading: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: 0,
    fontSize: textVariants.body.fontSize,
    fontFamily: textVariants.body.fontFamily,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterLeading: { paddingLeft: spacing.sm },
  multiline: { minHeight: 128, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
