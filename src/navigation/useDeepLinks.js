import { useEffect, useState } from 'react';

import { parsePrivilegeLink } from '../domain/deepLinks';
import { useServices } from '../services/context';

/**
 * Opens privilege links over the tabs, so a link waits for sign-in and onboarding. Returns the
 * function to call when the state of `navigationRef` is ready or changes.
 */
export function useDeepLinks(navigationRef) {
  const { links } = useServices();
  const [hasTabs, setHasTabs] = useState(false);

  useEffect(() => {
    if (!hasTabs) return undefined;
    return links.subscribeToLinks((url) => {
      const privilegeId = parsePrivilegeLink(url);
      if (privilegeId !== null) navigationRef.navigate('PrivilegeDetail', { privilegeId });
    });
  }, [hasTabs, links, navigationRef]);

  return () => setHasTabs(navigationRef.getRootState()?.routes[0].name === 'Tabs');
}
