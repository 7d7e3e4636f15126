import { AppState, Linking } from 'react-native';

export const ONE_TIME_CODE = 'one-time-code';

/** Returns the URL at which the server ends a successful sign-in. */
function getRedirectUrl(authorizeUrl: string) {
  const query = new URL(authorizeUrl).searchParams;
  return `${query.get('redirectUri')}?code=${ONE_TIME_CODE}&state=${query.get('state')}`;
}

function openDeepLink(url: string) {
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  handleLink({ url });
  handleAppState('active');
}

export const loadSignInPage = jest.fn(getRedirectUrl);

export const nativeWebBrowser = {
  // iOS returns the redirect from the call.
  openAuthSessionAsync: async (url: string) => ({ type: 'success', url: loadSignInPage(url) }),
  // Android opens a browser tab, and delivers the redirect as a deep link.
  async openBrowserAsync(url: string) {
    setImmediate(openDeepLink, loadSignInPage(url));
    return { type: 'opened' };
  },
};
