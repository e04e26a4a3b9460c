import { useState } from 'react';
import { SelectList } from 'react-native-dropdown-select-list';

import { createStyles, sizes, spacing, textVariants } from '../../theme';
import { SearchInput, Sheet, Text } from '../ui';
import { PickerField } from './PickerFields';

const LIST_HEIGHT = 320;

/**
 * A sheet for choosing from a long list, such as banks or states. `searchOptions(text)` returns the
 * `{ value, label }` options that match `text`, and all of them for ''.
 */
export function SearchSelectSheet({ searchOptions, searchPlaceholder, onSelect, ...sheetProps }) {
  function selectOption(value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet hasOwnScrolling {...sheetProps}>
      <SearchableOptions {...{ searchOptions, searchPlaceholder }} onSelect={selectOption} />
    </Sheet>
  );
}

// SelectList's own search treats its input as a regular expression and its rows have no role, so both are ours.
function SearchableOptions({ searchOptions, searchPlaceholder, onSelect }) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const options = searchOptions(searchText);
  const data = options.map((option, index) => ({
    key: index,
    value: (
      <Text role="button" onPress={() => onSelect(option.value)}>
        {option.label}
      </Text>
    ),
  }));
  return (
    <>
      <SearchInput value={searchText} onChangeText={setSearchText} placeholder={searchPlaceholder} />
      {options.length === 0 ? (
        <Text color="muted" style={styles.noMatches}>
          Nothing matches that. Check the spelling.
        </Text>
      ) : (
        <SelectList
          data={data}
          search={false}
          dropdownShown
          maxHeight={LIST_HEIGHT}
          setSelected={(index) => onSelect(options[index].value)}
          boxStyles={styles.box}
          dropdownStyles={styles.list}
          dropdownItemStyles={styles.option}
          dropdownTextStyles={textVariants.body}
        />
      )}
    </>
  );
}

/** A form field for SearchSelectSheet. `getLabel(value)` describes the chosen value. */
export function SelectField({ searchOptions, searchPlaceholder, ...fieldProps }) {
  return (
    <PickerField {...fieldProps}>
      {(sheetProps) => <SearchSelectSheet {...{ searchOptions, searchPlaceholder }} {...sheetProps} />}
    </PickerField>
  );
}

const useStyles = createStyles((colors) => ({
  box: { display: 'none' },
  list: { height: LIST_HEIGHT, maxHeight: LIST_HEIGHT, marginTop: -spacing.md, borderWidth: 0, borderRadius: 0 },
  option: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  noMatches: { height: LIST_HEIGHT - spacing.md },
}));
