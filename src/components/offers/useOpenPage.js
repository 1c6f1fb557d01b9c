import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { BrokenPageSheet } from './BrokenPageSheet';
import { isPageBroken } from '../../domain/pageStatus';
import { useIsOffline } from '../../queries/connection';
import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';
import { NEEDS_CONNECTION_MESSAGE } from '../../text/errors';

/**
 * Opens an organization's pages in the in-app browser. Render `brokenPageSheet` in the screen.
 * `openPage(url, organization)` returns false if the phone is offline.
 */
export function useOpenPage() {
  const { browser } = useServices();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [brokenPage, setBrokenPage] = useState(null);
  const latestPageRef = useRef(null);

  function openPage(url, organization) {
    setBrokenPage(null);
    if (isOffline) {
      showToast({ message: NEEDS_CONNECTION_MESSAGE, isError: true });
      return false;
    }
    const page = { url, organization };
    latestPageRef.current = page;
    const showBrokenPage = () => latestPageRef.current === page && setBrokenPage(page);
    browser.openPage(url).catch(showBrokenPage);
    browser.probePage(url).then((status) => isPageBroken(status) && showBrokenPage());
    return true;
  }

  // A slow probe can end after the member has moved on to another screen.
  const brokenPageSheet = brokenPage && isFocused && (
    <BrokenPageSheet
      {...brokenPage}
      onOpenPage={(url) => openPage(url, brokenPage.organization)}
      onClose={() => setBrokenPage(null)}
    />
  );
  return { openPage, brokenPageSheet };
}
