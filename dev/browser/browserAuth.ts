import type { AuthBrowser } from '../../app/services/device/authBrowser.ts';

/** Shows the dev server's OAuth stand-in in a frame, whose last page posts the return URL. */
export const browserAuth: AuthBrowser = {
  openAuthSession(url, returnUrl) {
    const frame = document.createElement('iframe');
    frame.title = 'Test sign-in';
    frame.src = url;
    frame.style.cssText = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0';
    document.body.append(frame);

    return new Promise((resolve) => {
      const subscription = new AbortController();
      const handleMessage = ({ source, data }: MessageEvent<unknown>): void => {
        if (source !== frame.contentWindow || !String(data).startsWith(returnUrl)) return;
        subscription.abort();
        frame.remove();
        resolve(String(data));
      };
      window.addEventListener('message', handleMessage, subscription);
    });
  },
};
