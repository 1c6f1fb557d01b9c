import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../App';
import { createPhoneServices } from '../../src/services';
import { getDevelopmentApiUrl } from '../apiUrl';

const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
const services = createPhoneServices(getDevelopmentApiUrl(hostname));

registerRootComponent(() => <App services={services} />);
