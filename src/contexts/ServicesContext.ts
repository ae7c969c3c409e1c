import type { DeviceServices } from '../services/deviceServices';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<DeviceServices>('ServicesContext');
