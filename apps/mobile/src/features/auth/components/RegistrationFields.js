import { useNavigation } from '@react-navigation/native';

import { useReferenceData } from '../../../api';
import { CheckboxField, DateField, TextField } from '../../../components/forms';
import { Button, Row, Stack } from '../../../components/ui';
import { spacing } from '../../../theme';

const INITIAL_AGE_YEARS = 25;

export const REGISTRATION_DEFAULTS = { name: '', dateOfBirth: '', referralCode: '', hasAcceptedTerms: false };

function getStartOfYearAgo(yearCount) {
  return new Date(new Date().getFullYear() - yearCount, 0, 1);
}

/** The fields that every new account needs. `children` follow the name. */
export function RegistrationFields({ children }) {
  const navigation = useNavigation();
  const { minAgeYears, maxAgeYears } = useReferenceData().accounts;
  const openDocument = (document) => navigation.navigate('Legal', { document });
  return (
    <>
      <TextField name="name" label="Full name" autoComplete="name" autoCapitalize="words" autoCorrect={false} />
      {children}
      <DateField
        name="dateOfBirth"
        label="Date of birth"
        hint={`You must be ${minAgeYears} or older. Other users never see it.`}
        initialDate={getStartOfYearAgo(INITIAL_AGE_YEARS)}
        minimumDate={getStartOfYearAgo(maxAgeYears)}
        maximumDate={new Date()}
      />
      <TextField
        isOptional
        name="referralCode"
        label="Referral code"
        placeholder="A friend’s code or invite link"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Stack>
        <CheckboxField name="hasAcceptedTerms" label="I accept the terms and privacy notice" />
        <Row wrap gap="xl" style={{ rowGap: 0, paddingLeft: spacing.xxl + spacing.md }}>
          <Button variant="link" label="Terms of use" onPress={() => openDocument('terms')} />
          <Button variant="link" label="Privacy notice" onPress={() => openDocument('privacy')} />
        </Row>
      </Stack>
    </>
  );
}
