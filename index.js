import { device } from './device';
import { startApp } from './startApp';

// app.config.js refuses to build unless this is an https:// address.
startApp({ device, apiUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '') });
