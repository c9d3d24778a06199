import { openAuthSessionAsync } from 'expo-web-browser';

export interface AuthBrowser {
  /** Opens `url`, and returns the URL that led back to `returnUrl`, or null if the user cancelled. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}

export const authBrowser: AuthBrowser = {
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
