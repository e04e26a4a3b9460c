import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline, useReferenceDataQuery } from '../../../api';
import { Banner, Button, OfflineBanner, Screen, Stack, Text } from '../../../components/ui';
import { useSessionStore } from '../../../stores/session';
import { spacing } from '../../../theme';
import { GoogleButton } from '../components/GoogleButton';
import { PromptLink } from '../components/PromptLink';
import { WelcomeHero } from '../components/WelcomeHero';

export function WelcomeScreen({ navigation }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  // Loads the limits now, so that the sign-up form opens without waiting.
  useReferenceDataQuery();

  const signUpAction = { label: 'Create account', onPress: () => navigation.navigate('SignUp') };
  const signInAction = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };

  function renderNotice() {
    if (!isOnline) return <OfflineBanner message="Reconnect to sign in or create an account." />;
    if (hasExpired) return <Banner tint="amber" message="You were signed out. Sign in again to continue." />;
    return <Text color="muted">Tasks, jobs, artisans and a market near you.</Text>;
  }

  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.container}>
        <WelcomeHero />
        <Stack gap="xl" style={styles.content}>
          <Stack gap="sm">
            <Text variant="title" role="heading" style={styles.title}>
              Earn, work and trade with one wallet.
            </Text>
            {renderNotice()}
          </Stack>
          <Stack gap="sm">
            <Button {...(hasExpired ? signInAction : signUpAction)} />
            <GoogleButton />
            {hasExpired ? (
              <PromptLink prompt="New here?" {...signUpAction} />
            ) : (
              <PromptLink prompt="Have an account?" {...signInAction} />
            )}
          </Stack>
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  title: { maxWidth: 310 },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
});
