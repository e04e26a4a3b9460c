import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Sheet, Text, Touchable } from '../../../components/ui';
import { sizes, spacing, useTheme } from '../../../theme';

const EXPLANATIONS = {
  identity: {
    title: 'Identity verified',
    message: 'Our team checked that a government ID shows this member’s name, and that their selfie matches it.',
  },
  listing: {
    title: 'Verified listing',
    message: 'Our team checked proof of this trade, such as a certificate, a business registration or a workshop.',
  },
};

/** The badge alone, for a row that is itself a button. */
export function VerifiedIcon({ kind = 'identity', size = 18 }) {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={EXPLANATIONS[kind].title}>
      <BadgeCheck size={size} fill={colors.verified} color={colors.card} />
    </View>
  );
}

/** A badge that says what was checked when it is pressed. `kind` is 'identity' or 'listing'. */
export function VerifiedBadge({ kind = 'identity', size = 18, hasLabel }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, message } = EXPLANATIONS[kind];
  // The touch target extends beyond the icon without taking space from the name beside it.
  const padding = (sizes.touchTarget - size) / 2;
  return (
    <>
      <Touchable label={title} onPress={() => setIsOpen(true)} style={[styles.badge, { padding, margin: -padding }]}>
        <VerifiedIcon kind={kind} size={size} />
        {hasLabel && (
          <Text variant="small" weight="semibold" tint="blue">
            {title}
          </Text>
        )}
      </Touchable>
      <Sheet isOpen={isOpen} title={title} subtitle={message} onClose={() => setIsOpen(false)}>
        <Banner icon={ShieldCheck} message="A badge isn’t a guarantee. See the item or the work before you pay." />
        <Button label="Got it" variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
