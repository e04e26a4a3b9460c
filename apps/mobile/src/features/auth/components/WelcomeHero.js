import instagramLogo from '@iconify-icons/simple-icons/instagram';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Store from 'lucide-react-native/icons/store';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdireRings, BrandGradient, BrandMark, createLogoIcon, IconTile, Row, Text } from '../../../components/ui';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

const TILE_SIZE = 46;
const COMPACT_WINDOW_HEIGHT = 720;
const InstagramIcon = createLogoIcon(instagramLogo);

function FeatureCard({ title, subtitle, tile, style }) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Row gap="md" style={[styles.card, isCompact && styles.compactCard, style]}>
      {tile}
      <View style={styles.cardText}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      </View>
    </Row>
  );
}

export function WelcomeHero() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const instagramTile = (
    <View style={styles.instagramTile}>
      <InstagramIcon size={22} color={colors.onGradient} />
    </View>
  );
  return (
    <BrandGradient style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      <AdireRings size={270} style={styles.upperRings} />
      <AdireRings size={270} style={styles.lowerRings} />
      <Row>
        <BrandMark size={34} color={colors.onGradient} />
        <Text variant="heading" color="onGradient" style={styles.wordmark}>
          Ojaiki
        </Text>
      </Row>
      <View style={styles.cards}>
        <FeatureCard title="Follow a page" subtitle="Paid into your wallet" tile={instagramTile} style={styles.task} />
        <FeatureCard
          title="Apply for a job"
          subtitle="Lagos, Abuja or remote"
          tile={<IconTile icon={BriefcaseBusiness} tint="blue" size={TILE_SIZE} />}
          style={styles.job}
        />
        <FeatureCard
          title="Sell what you have"
          subtitle="Buyers call you directly"
          tile={<IconTile icon={Store} tint="rose" size={TILE_SIZE} />}
          style={styles.product}
        />
      </View>
    </BrandGradient>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  upperRings: { top: 14, right: -64 },
  lowerRings: { bottom: -66, left: -74 },
  wordmark: { fontSize: 24, lineHeight: 30 },
  cards: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md, paddingTop: spacing.md },
  card: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.35)',
  },
  compactCard: { padding: 7 },
  cardText: { flexShrink: 1 },
  task: { marginLeft: spacing.xs, transform: [{ rotate: '-3deg' }] },
  job: { alignSelf: 'flex-end', marginRight: '6%', transform: [{ rotate: '2.5deg' }] },
  product: { marginLeft: '6%', transform: [{ rotate: '-2deg' }] },
  instagramTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: '#E1306C',
  },
}));
