export const CHECK_ITEM_ICONS = {
  tyres: 'disc-outline',
  lights: 'bulb-outline',
  mirrors: 'eye-outline',
  doors: 'enter-outline',
  wheelchair_ramp: 'accessibility-outline',
  fluids: 'water-outline',
  interior: 'people-outline',
};
