import { useNavigation } from '@react-navigation/native';

import { GroupLabel, ListRow, RowGroup, Stack } from '../../../components/ui';

/** Each of `items` is a ListRow's props, with `routeName` and `params` or its own `onPress`. Falsy items are skipped. */
export function MenuGroup({ label, items }) {
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      {label ? <GroupLabel>{label}</GroupLabel> : null}
      <RowGroup>
        {items.filter(Boolean).map(({ routeName, params, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            onPress={routeName && (() => navigation.navigate(routeName, params))}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
