import { CheckDetailScreen } from '../checks/CheckDetailScreen';
import { CheckFormScreen } from '../checks/CheckFormScreen';
import { IncidentDetailScreen } from '../incidents/IncidentDetailScreen';
import { IncidentFormScreen } from '../incidents/IncidentFormScreen';

export const LOG_ROUTES = {
  CheckForm: CheckFormScreen,
  CheckDetail: CheckDetailScreen,
  IncidentForm: IncidentFormScreen,
  IncidentDetail: IncidentDetailScreen,
};
