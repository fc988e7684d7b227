import { SignInScreen } from './SignInScreen';
import { useIsWelcomePending } from './useIsWelcomePending';
import { WelcomeScreen } from './WelcomeScreen';

/** Listed before the tabs, so that it is the initial route while its condition holds. */
export const welcomeScreens = {
  Welcome: { if: useIsWelcomePending, screen: WelcomeScreen, options: { headerShown: false } },
};

export const accountScreens = {
  SignIn: { screen: SignInScreen, options: { title: 'Sign in' } },
};
