/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReminderScheduleOutput']>} */
export const fetchReminderSchedule = (client) => client.get('/reminders');

/** @returns {Promise<Schemas['ReminderHistoryOutput']>} */
export const fetchReminderHistory = (client, cursor) =>
  client.get('/reminders/history', { params: { cursor } });

/** @returns {Promise<string>} The text of an iCalendar file. */
export const fetchCalendarFile = (client) => client.get('/reminders/calendar');

export const registerInstallation = (client, token) =>
  client.put('/reminders/installation', { token });
