import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii, spacing, useTheme } from '../../theme';
import { Card, RowGroup } from './Card';
import { Row, Stack } from './Layout';

const PULSE_DURATION_MS = 800;

function Block({ width = '100%', height = 12, radius = radii.badge }) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.divider }} />;
}

function RowShape({ style }) {
  return (
    <Row gap="md" style={style}>
      <Block width={44} height={44} radius={radii.control} />
      <Stack fill gap="sm">
        <Block width="65%" height={14} />
        <Block width="40%" />
      </Stack>
    </Row>
  );
}

function CardShape() {
  return (
    <Card>
      <RowShape />
      <Block width="55%" height={20} />
      <Block width="40%" height={16} />
    </Card>
  );
}

function TileShape() {
  return (
    <Card gap="sm" style={{ flex: 1 }}>
      <Block height={130} radius={radii.control} />
      <Block width="60%" height={16} />
      <Block />
    </Card>
  );
}

const SHAPES = {
  grouped: (
    <RowGroup>
      {[1, 2, 3, 4, 5].map((key) => (
        <RowShape key={key} style={{ padding: spacing.lg }} />
      ))}
    </RowGroup>
  ),
  cards: [1, 2, 3].map((key) => <CardShape key={key} />),
  grid: [1, 2].map((key) => (
    <Row key={key} gap="md">
      <TileShape />
      <TileShape />
    </Row>
  )),
  detail: (
    <>
      <CardShape />
      <Block width="45%" height={18} />
      <Block />
      <Block />
      <Block width="70%" />
    </>
  ),
};

/** `layout` is a key of SHAPES. Reanimated stops the pulse when the user prefers reduced motion. */
export function Skeleton({ layout }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: spacing.md }, pulseStyle]}>
      {SHAPES[layout]}
    </Animated.View>
  );
}
