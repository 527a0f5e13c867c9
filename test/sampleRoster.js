import { buildDuty, buildPattern } from './builders';

const early = buildDuty('05:12-13:40', {
  breaks: ['09:20-10:00'],
  routes: '370, 428',
  duty_number: '1204',
});
const day = buildDuty('08:30-16:45', {
  breaks: ['12:30-13:10'],
  routes: '431',
  duty_number: '1310',
});
const broken = buildDuty('06:05-18:35', {
  breaks: ['09:50-14:10'],
  routes: '438X, 601',
  duty_number: '1522',
});
const late = buildDuty('16:20-00:48', {
  breaks: ['20:00-20:40'],
  routes: 'M30, N10',
  duty_number: '1451',
});
const weekend = buildDuty('10:00-18:10', {
  breaks: ['13:50-14:30'],
  routes: '370',
  duty_number: '6120',
});

/** A four-line rotation with every kind of shift. The week of 25 January 2027 is line 4. */
export const buildSampleRoster = (overrides) =>
  buildPattern(
    [
      [early, early, early, early, null, null, weekend],
      [null, broken, broken, broken, broken, early, null],
      [late, late, null, null, day, weekend, weekend],
      [early, day, broken, null, late, weekend, null],
    ],
    overrides,
  );
