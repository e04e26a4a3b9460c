import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, Sheet, Touchable } from '../../../components/ui';
import { sizes, useTheme } from '../../../theme';

const ICON_SIZE = 18;
// The touch target extends beyond the icon without taking space from the name beside it.
const TARGET_PADDING = (sizes.touchTarget - ICON_SIZE) / 2;
const TARGET_STYLE = { padding: TARGET_PADDING, margin: -TARGET_PADDING };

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
export function VerifiedIcon({ kind = 'identity', size = ICON_SIZE }) {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={EXPLANATIONS[kind].title}>
      <BadgeCheck size={size} fill={colors.verified} color={colors.card} />
    </View>
  );
}

/** A badge that says what was checked when it is pressed. `kind` is 'identity' or 'listing'. */
export function VerifiedBadge({ kind }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, message } = EXPLANATIONS[kind];
  return (
    <>
      <Touchable label={title} onPress={() => setIsOpen(true)} style={TARGET_STYLE}>
        <VerifiedIcon kind={kind} />
      </Touchable>
      <Sheet isOpen={isOpen} title={title} subtitle={message} onClose={() => setIsOpen(false)}>
        <Banner icon={ShieldCheck} message="A badge isn’t a guarantee. See the item or the work before you pay." />
        <Button label="Got it" variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
