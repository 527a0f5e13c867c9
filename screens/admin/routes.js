import { AdminCheckDetailScreen } from './checks/AdminCheckDetailScreen';
import { DepotLocationScreen } from './depot/DepotLocationScreen';
import { DepotScreen } from './depot/DepotScreen';
import { FaultDetailScreen } from './faults/FaultDetailScreen';
import { AdminIncidentDetailScreen } from './incidents/AdminIncidentDetailScreen';

export const ADMIN_ROUTES = {
  AdminCheckDetail: AdminCheckDetailScreen,
  AdminIncidentDetail: AdminIncidentDetailScreen,
  Depot: DepotScreen,
  DepotLocation: DepotLocationScreen,
  FaultDetail: FaultDetailScreen,
};
