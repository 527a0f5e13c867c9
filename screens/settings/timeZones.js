export const TIME_ZONE_LABELS = {
  'Australia/Sydney': 'Sydney and Canberra',
  'Australia/Melbourne': 'Melbourne',
  'Australia/Brisbane': 'Brisbane',
  'Australia/Adelaide': 'Adelaide',
  'Australia/Perth': 'Perth',
  'Australia/Hobart': 'Hobart',
  'Australia/Darwin': 'Darwin',
  'Australia/Broken_Hill': 'Broken Hill',
};
