import { registerRootComponent } from 'expo';

import { App } from './App';
import { runBackgroundWork } from './services/backgroundWork';

/** Call it while the entry point loads: the OS may start the background task with no screen. */
export function startApp({ device, apiUrl }) {
  device.backgroundTask.register(() => runBackgroundWork({ device, apiUrl }));
  registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
}
