import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../testing/renderApp';

/** Submits the sign-in form, and returns the URL that `server` has mailed. */
export async function requestSignInLink(server, email) {
  await enterText('E-mail address', email);
  await pressButton('Send me a sign-in link');
  await screen.findByText('Check your e-mail');
  return (await server.call('getMagicLink', email.trim().toLowerCase())).url;
}
