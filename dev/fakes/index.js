import { DatePicker } from './DatePicker';
import * as backgroundTask from './backgroundTask';
import * as biometrics from './biometrics';
import * as camera from './camera';
import * as documentPicker from './documentPicker';
import * as installation from './installation';
import * as location from './location';
import * as mapPage from './mapPage';
import * as network from './network';
import * as notifications from './notifications';
import * as photoFiles from './photoFiles';
import * as pushGateway from './pushGateway';
import * as secureStorage from './secureStorage';
import * as sharing from './sharing';

/** Stand-ins for the adapters that cannot run in a browser. */
export const fakes = {
  DatePicker,
  backgroundTask,
  biometrics,
  camera,
  documentPicker,
  installation,
  location,
  mapPage,
  network,
  notifications,
  photoFiles,
  pushGateway,
  secureStorage,
  sharing,
};
