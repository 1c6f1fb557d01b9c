import { useMemo } from 'react';

import { useAccount } from './contexts';
import { useServices } from '../services/context';

/** Returns the changes that a member can make to a privilege. All of them work offline. */
export function createStateActions(queue, generateId) {
  function enqueueChange({ id, title, category, valueAmount, currency }, body) {
    return queue.enqueueChange({
      privilegeId: id,
      body,
      privilege: { title, category, valueAmount, currency },
    });
  }

  return {
    /** @param {{remind?: boolean, dismissed?: boolean, isEnrolled?: boolean}} flags */
    setFlags: (privilege, flags) => enqueueChange(privilege, flags),

    /** Returns the event, for `revertUse`. `amount` is the part of a credit that was spent. */
    recordUse(privilege, { usageDate, amount = null }) {
      const usedAt = new Date().toISOString();
      const usageEvent = { id: generateId(), usageDate, usedAt, amount, isReverted: false };
      enqueueChange(privilege, { usageEvent });
      return usageEvent;
    },

    revertUse: (privilege, { id, usageDate, usedAt, amount }) =>
      enqueueChange(privilege, { usageEvent: { id, usageDate, usedAt, amount, isReverted: true } }),

    /** Sets or clears the birthday or the membership start date that the benefit counts from. */
    setAnchorDate({ privilege: { title, renewAnchor }, membership }, date) {
      const change =
        renewAnchor === 'birth_date'
          ? { resource: 'profile', body: { birthDate: date } }
          : {
              resource: 'memberships',
              membershipId: membership.id,
              body: { membershipStartDate: date },
            };
      return queue.enqueueChange({ ...change, privilege: { title } });
    },

    recordOfferClick: (privilege) =>
      enqueueChange(privilege, {
        offerClickEvent: { id: generateId(), clickedAt: new Date().toISOString() },
      }),
  };
}

export function useStateActions() {
  const { queue } = useAccount();
  const { device } = useServices();
  return useMemo(() => createStateActions(queue, device.generateId), [queue, device]);
}
