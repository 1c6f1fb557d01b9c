import { createProfile, createSession, deleteMemberships } from './database';
import { buildFieldError, HttpError, requireFields } from './errors';

const CODE_LIFETIME_SECONDS = 600;
const RESEND_AFTER_SECONDS = 30;

const normalizeEmail = (email) => email.trim().toLowerCase();

function findProfileByEmail(database, email) {
  return database.profiles.find((profile) => profile.email === normalizeEmail(email));
}

/** The routes that need no session. A handler returns `[status, body]`. */
export const PUBLIC_ROUTES = {
  'get /auth/methods': () => [
    200,
    { password: true, phone: true, passwordReset: false, emailReminders: false },
  ],

  'post /auth/register'({ database, body }) {
    requireFields(body, 'email', 'password');
    if (findProfileByEmail(database, body.email)) throw new HttpError(409, 'email_taken');
    const fields = { email: normalizeEmail(body.email), password: body.password };
    return [201, createSession(database, createProfile(database, fields))];
  },

  'post /auth/login'({ database, body }) {
    requireFields(body, 'email', 'password');
    const profile = findProfileByEmail(database, body.email);
    if (database.passwordByUserId.get(profile?.id) !== body.password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return [200, createSession(database, profile)];
  },

  'post /auth/code/request'({ database, body }) {
    requireFields(body, 'phone');
    const { phone } = body;
    const code = String(crypto.getRandomValues(new Uint32Array(1))[0] % 1e6).padStart(6, '0');
    database.codeByPhone.set(phone, code);
    database.smsMessages.push({ recipient: phone, body: `${code} is your Perkbell code.` });
    return [
      200,
      { phone, resendAfterSeconds: RESEND_AFTER_SECONDS, expiresInSeconds: CODE_LIFETIME_SECONDS },
    ];
  },

  'post /auth/code/verify'({ database, body }) {
    requireFields(body, 'phone', 'code');
    const { phone, code } = body;
    if (!database.codeByPhone.has(phone)) throw buildFieldError('code', 'expired_code');
    if (database.codeByPhone.get(phone) !== code) throw buildFieldError('code', 'invalid_code');
    database.codeByPhone.delete(phone);
    const profile =
      database.profiles.find((row) => row.phone === phone) ?? createProfile(database, { phone });
    return [200, createSession(database, profile)];
  },
};

export const ACCOUNT_ROUTES = {
  'post /auth/logout'({ database, token }) {
    database.userIdByToken.delete(token);
    return [204];
  },

  'get /me': ({ profile }) => [200, profile],

  'patch /me': ({ profile, body }) => [200, Object.assign(profile, body)],

  'post /me/deletion'({ database, profile }) {
    deleteMemberships(database, ({ userId }) => userId === profile.id);
    database.profiles = database.profiles.filter((row) => row !== profile);
    const requestedAt = new Date().toISOString();
    return [202, { id: crypto.randomUUID(), requestedAt, status: 'pending' }];
  },
};

export function authenticateToken(database, token) {
  const userId = database.userIdByToken.get(token);
  if (!userId) throw new HttpError(401, token ? 'session_ended' : 'unauthorized');
  const profile = database.profiles.find(({ id }) => id === userId);
  if (!profile) throw new HttpError(401, 'account_deleted');
  return profile;
}
