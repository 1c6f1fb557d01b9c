import { registerRootComponent } from 'expo';

import { App } from './App';
import { requireHttpsApiUrl } from './src/api/apiUrl';
import { runReminderTask } from './src/queries/reminderTask';
import { createPhoneServices } from './src/services';
import { registerBackgroundTask } from './src/services/backgroundTask';

const services = createPhoneServices(requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerBackgroundTask(() => runReminderTask(services));
registerRootComponent(() => <App services={services} />);
