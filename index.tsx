import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { createNativeAdapters } from './src/services/device/createNativeAdapters';
import { createDeviceServices } from './src/services/deviceServices';

void preventAutoHideAsync();
const services = createDeviceServices(createNativeAdapters());

registerRootComponent(() => <App services={services} />);
