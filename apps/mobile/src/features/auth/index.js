import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { GoogleLinkScreen } from './screens/GoogleLinkScreen';
import { GoogleSignUpScreen } from './screens/GoogleSignUpScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export { NewPasswordField, PasswordOrCodeField, SendCodeButton } from './components/CredentialFields';
export { FormIntro } from './components/FormIntro';
export { AUTH_ERROR_MESSAGES } from './errorMessages';
export { buildNameSchema, buildNewPasswordSchema, buildPasswordOrCodeSchema, passwordSchema } from './formSchemas';

export const authScreens = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignUp', component: SignUpScreen, path: 'invite/:referralCode' },
  { name: 'SignIn', component: SignInScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'GoogleSignUp', component: GoogleSignUpScreen },
  { name: 'GoogleLink', component: GoogleLinkScreen },
];
