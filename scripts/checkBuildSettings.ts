/** Runs on EAS Build. It fails a release build whose settings would stop the app at launch or block its API. */
import { parseApiUrl } from '../src/services/api/apiUrl';
import { parseMapboxToken } from '../src/services/geo/mapbox';

// A development build gets its settings from the development server.
if (process.env.EAS_BUILD_PROFILE !== 'development') {
  parseMapboxToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  if (!apiUrl.startsWith('https:')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, received ${apiUrl}`);
  }
}
