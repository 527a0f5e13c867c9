import { LeaveFormScreen } from './LeaveFormScreen';
import { RestSettingsScreen } from './RestSettingsScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';
import { ShiftFormScreen } from './ShiftFormScreen';

export const ROSTER_ROUTES = {
  ShiftDetail: ShiftDetailScreen,
  ShiftForm: ShiftFormScreen,
  LeaveForm: LeaveFormScreen,
  RestSettings: RestSettingsScreen,
};
