import type { Dialogs, NetworkMonitor, TokenStore } from '@tanteo/app/src/services/types';

const TOKEN_KEY = 'sessionToken';

/** Session storage keeps the token apart from the records, which AsyncStorage puts in local storage. */
export const browserTokenStore: TokenStore = {
  getToken: async () => sessionStorage.getItem(TOKEN_KEY),
  setToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => sessionStorage.removeItem(TOKEN_KEY),
};

export const browserDialogs: Dialogs = {
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
};

/** The dev API is local, so a computer without any network can still reach it. */
const hasStartedOffline = !navigator.onLine;

export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine || hasStartedOffline);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};
