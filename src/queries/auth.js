/** The routes that need no session. Their client has no 401 handler, so a form shows that error. */
import { useQuery } from '@tanstack/react-query';

import { useSessionStore } from './contexts';
import {
  confirmPasswordReset,
  fetchAuthMethods,
  registerMember,
  requestPasswordReset,
  requestPhoneCode,
  signInWithPassword,
  signInWithPhoneCode,
} from '../api/auth';
import { createApiClient } from '../api/client';
import { useServices } from '../services/context';

/** Returns `{phone, passwordReset, emailReminders}`, or undefined until the server has answered. */
export function useAuthMethods() {
  const services = useServices();
  return useQuery({
    queryKey: ['authMethods'],
    queryFn: () => fetchAuthMethods(createApiClient(services)),
    meta: { isPersisted: true },
  }).data;
}

/** Returns async functions that reject with an `ApiError`. */
export function useAuthActions() {
  const services = useServices();
  const { startSession } = useSessionStore().getState();
  const client = createApiClient(services);
  return {
    registerMember: (body) => registerMember(client, body).then(startSession),
    signInWithPassword: (body) => signInWithPassword(client, body).then(startSession),
    requestPhoneCode: (phone) =>
      requestPhoneCode(client, { phone, region: services.device.getRegionCode() }),
    signInWithPhoneCode: (body) => signInWithPhoneCode(client, body).then(startSession),
    requestPasswordReset: (email) => requestPasswordReset(client, { email }),
    confirmPasswordReset: (body) => confirmPasswordReset(client, body).then(startSession),
  };
}
