import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';

import { App } from '../../App';
import { runReminderTask } from '../../src/queries/reminderTask';
import { createPhoneServices } from '../../src/services';
import { registerBackgroundTask } from '../../src/services/backgroundTask';
import { REMINDER_CHANNEL_ID } from '../../src/services/notifications';
import { getDevelopmentApiUrl } from '../apiUrl';
import { createFakePushGateway } from '../fakes/pushGateway';

function showNotification({ id, title, body }) {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: { channelId: REMINDER_CHANNEL_ID },
  });
}

const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
const phoneServices = createPhoneServices(getDevelopmentApiUrl(hostname));
const pushGateway = createFakePushGateway(phoneServices, showNotification);
const services = { ...phoneServices, pushGateway };

registerBackgroundTask(() => runReminderTask(services));
registerRootComponent(() => <App services={services} />);
