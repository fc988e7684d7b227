import { LEGAL_PAGE_PATHS } from '@crochet/contracts';

import { useServices } from './useServices';

const TRAILING_SLASHES = /\/+$/;

/** Returns a function that opens a URL outside the app, and shows a failure. */
export function useOpenUrl(): (url: string) => void {
  const { links, toasts } = useServices();
  return (url) => void links.openUrl(url).catch(() => toasts.showError('That link could not be opened'));
}

export function useOpenLegalPage(): (page: keyof typeof LEGAL_PAGE_PATHS) => void {
  const { network } = useServices();
  const openUrl = useOpenUrl();
  return (page) => openUrl(network.serverUrl.replace(TRAILING_SLASHES, '') + LEGAL_PAGE_PATHS[page]);
}
