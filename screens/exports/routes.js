import { ExportsScreen } from './ExportsScreen';

export const EXPORT_ROUTES = { Exports: ExportsScreen };
