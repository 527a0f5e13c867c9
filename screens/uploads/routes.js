import { UploadsScreen } from './UploadsScreen';

export const UPLOAD_ROUTES = { Uploads: UploadsScreen };
