/**
 * Shows queued changes on top of the server's states.
 *
 * @typedef {object} StateChange
 * @property {string} privilegeId
 * @property {import('../api/schema').components['schemas']['StateInput']} body
 * @property {{title: string, category: string, valueAmount: ?number, currency: ?string}} privilege
 *   The privilege when the change was made, for display until the server answers.
 */

export const DEFAULT_STATE = Object.freeze({
  remind: true,
  dismissed: false,
  isEnrolled: false,
  usageEvents: [],
});

function upsertUsageEvent(usageEvents, { privilegeId, body, privilege }) {
  const { usageEvent } = body;
  if (usageEvents.some(({ id }) => id === usageEvent.id)) {
    return usageEvents.map((event) =>
      event.id === usageEvent.id && usageEvent.isReverted ? { ...event, isReverted: true } : event,
    );
  }
  const valueAmount = usageEvent.amount ?? privilege.valueAmount;
  return [
    ...usageEvents,
    { ...usageEvent, privilegeId, valueAmount, currency: privilege.currency },
  ];
}

export function applyStateChange(state, change) {
  const { usageEvent, offerClickEvent, ...flags } = change.body;
  const usageEvents = usageEvent ? upsertUsageEvent(state.usageEvents, change) : state.usageEvents;
  return { ...state, ...flags, usageEvents };
}

const lastResultByChange = new WeakMap();

/** Memoized, so that a change that keeps waiting does not render its row again. */
function applyStateChangeOnce(state, change) {
  if (lastResultByChange.get(change)?.state !== state) {
    lastResultByChange.set(change, { state, nextState: applyStateChange(state, change) });
  }
  return lastResultByChange.get(change).nextState;
}

export function addOfferClick(offerClickTotals, { body, privilege: { category } }) {
  if (!body.offerClickEvent) return offerClickTotals;
  const clickCount = offerClickTotals.find((total) => total.category === category)?.clickCount ?? 0;
  return [
    ...offerClickTotals.filter((total) => total.category !== category),
    { category, clickCount: clickCount + 1, lastClickedAt: body.offerClickEvent.clickedAt },
  ];
}

/** @param {StateChange[]} changes */
export function applyStateChanges(states, changes) {
  const stateByPrivilegeId = { ...states.stateByPrivilegeId };
  for (const change of changes.filter(({ privilegeId }) => privilegeId)) {
    const state = stateByPrivilegeId[change.privilegeId] ?? DEFAULT_STATE;
    stateByPrivilegeId[change.privilegeId] = applyStateChangeOnce(state, change);
  }
  return {
    stateByPrivilegeId,
    offerClickTotals: changes.reduce(addOfferClick, states.offerClickTotals),
  };
}
