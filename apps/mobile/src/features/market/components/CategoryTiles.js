import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { View } from 'react-native';

import { IconTile, OptionSheet, Row, Text, Touchable } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { useCategoryOptions } from '../productOptions';

const TILE_COUNT = 4;
const TILE_SIZE = 50;
const ALL_CATEGORIES = { value: null, label: 'All categories', icon: LayoutGrid, tint: 'neutral' };

function CategoryTile({ category, isSelected = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable label={category.label} aria-selected={isSelected} style={styles.tile} {...touchableProps}>
      <View>
        <IconTile icon={category.icon} tint={category.tint} size={TILE_SIZE} />
        {isSelected && <View style={styles.selectionRing} />}
      </View>
      <Text variant="caption" weight="medium" color={isSelected ? 'link' : 'text'} numberOfLines={1}>
        {category.label}
      </Text>
    </Touchable>
  );
}

/** The first categories as tiles, then a tile that lists them all. Pressing the selected one clears it. */
export function CategoryTiles({ value = null, onChange }) {
  const categories = useCategoryOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row gap="xs" justify="space-between">
      {categories.slice(0, TILE_COUNT).map((category) => (
        <CategoryTile
          key={category.value}
          category={category}
          isSelected={category.value === value}
          onPress={() => onChange(category.value === value ? null : category.value)}
        />
      ))}
      <CategoryTile
        category={{ ...ALL_CATEGORIES, label: 'All' }}
        label={ALL_CATEGORIES.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Categories"
        options={[ALL_CATEGORIES, ...categories]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { flexShrink: 1, minWidth: TILE_SIZE, alignItems: 'center', gap: spacing.xs + 2 },
  selectionRing: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.primary, borderRadius: 15 },
}));
