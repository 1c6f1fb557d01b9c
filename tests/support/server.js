import { randomUUID } from 'node:crypto';

import { createServerControl } from './serverControl';
import { addCalendarDays, toCalendarDate } from '../../src/domain/calendarDates';

export const server = createServerControl(process.env.TEST_API_URL);

export function getDateFromToday(dayCount) {
  return addCalendarDays(toCalendarDate(new Date()), dayCount);
}

export function createUniqueName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Creates a member of one organization that has a privilege for each object of fields. */
export async function createMemberWithPrivileges(...fieldsList) {
  const member = await server.createMember();
  const organization = await server.createOrganization({ name: createUniqueName('Larkfield') });
  const privileges = [];
  for (const fields of fieldsList)
    privileges.push(await server.createPrivilege(organization, fields));
  const membership = await server.addMembership(member, organization);
  return { member, organization, membership, privileges, privilege: privileges[0] };
}
