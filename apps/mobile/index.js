import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './src/App';
import { deviceServices } from './src/services/deviceServices';
import { vendorServices } from './src/services/vendorServices';

const services = { apiUrl: Constants.expoConfig.extra.apiUrl, ...deviceServices, ...vendorServices };

registerRootComponent(() => <App services={services} />);
