import { createUniqueName, server } from './server';
import { addCalendarDays, getDateInTimeZone } from '../../src/domain/calendarDates';

/** Returns a zone without daylight saving in which it is now `hour`, so a test runs at any time. */
function findTimeZoneAtHour(hour) {
  const offsetHours = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  const magnitude = Math.abs(offsetHours);
  // The sign in an Etc/GMT name is the opposite of the offset's.
  const [nameSign, offsetSign] = offsetHours < 0 ? '+-' : '-+';
  return {
    timeZone: `Etc/GMT${nameSign}${magnitude}`,
    utcOffset: `${offsetSign}${String(magnitude).padStart(2, '0')}:00`,
  };
}

/**
 * Creates a member for whom it is now `hour`, with a privilege for each object of fields.
 * `daysLeft` stands for `validTo`. `appOptions` in the result is for `renderApp`.
 */
export async function createReminderMember({ hour = 6, ...profileFields }, ...fieldsList) {
  const { timeZone, utcOffset } = findTimeZoneAtHour(hour);
  const today = getDateInTimeZone(new Date(), timeZone);
  const getDate = (dayCount) => addCalendarDays(today, dayCount);
  const getTime = (dayCount, clockTime = '10:00') =>
    Date.parse(`${getDate(dayCount)}T${clockTime}:00${utcOffset}`);

  const member = await server.createMember({ timeZone, ...profileFields });
  const organization = await server.createOrganization({ name: createUniqueName('Larkfield') });
  const addPrivilege = ({ daysLeft, ...fields }) =>
    server.createPrivilege(organization, {
      validTo: daysLeft === undefined ? null : getDate(daysLeft),
      ...fields,
    });
  const privileges = [];
  for (const fields of fieldsList) privileges.push(await addPrivilege(fields));
  const membership = await server.addMembership(member, organization);

  const appOptions = { member, device: { timeZone } };
  return {
    member,
    organization,
    membership,
    privileges,
    appOptions,
    addPrivilege,
    getDate,
    getTime,
  };
}

/** Creates a member with a renewal on every date: "Treat N" renews N days from today, and weekly. */
export async function createMemberWithDailyReminders() {
  const result = await createReminderMember({});
  for (let index = 0; index < 7; index += 1) {
    await result.addPrivilege({
      title: `Treat ${index}`,
      renewPeriod: 'weekly',
      validFrom: result.getDate(index - 14),
    });
  }
  return result;
}
