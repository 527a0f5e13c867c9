export const INCIDENT_TYPE_ICONS = {
  passenger: 'person-outline',
  traffic: 'car-outline',
  fare: 'card-outline',
  other: 'warning-outline',
};
