import { getReleaseApiUrl } from './api/apiUrl';
import { device } from './device';
import { startApp } from './startApp';

startApp({ device, apiUrl: getReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL) });
