import { toLocalDate } from '../../dates/epochDay';
import { parseDate } from './parseDate';

it.each([
  '2026-03-14',
  '2026/3/14',
  '2026.03.14',
  '20260314',
  '20260314.0',
  '14/03/2026',
  '14.3.26',
  '14. 3. 2026',
  '14-Mar-26',
  '14MAR2026',
  '2026 Mar 14',
  'March 14th, 2026',
  'Saturday, March 14, 2026',
  'Sa., 14.03.2026',
  '14/03/2026 (Sat)',
  '14/03/2026 evening',
  '14. März 2026',
  '14 mars 2026',
  '14 de marzo de 2026',
  '14 de marzo del 2026',
  "14-03-'26",
  '14 mrt. 2026',
  '２０２６-０３-１４',
  '46095',
])('reads %s as March 14 without a time', (cell) => {
  const { day, time } = parseDate(cell, 'dmy');

  expect([toLocalDate(day), time]).toEqual(['2026-03-14', undefined]);
});

it.each([
  ['2026-03-14T07:05:00.250', undefined],
  ['14 Mar 2026 at 7:05 AM', undefined],
  ['14/03/2026, 7h05', undefined],
  ['07:05 Mar.14 2026', undefined],
  ['20260314070500', undefined],
  ['46095.295138889', undefined],
  ['20260314T070500Z', 0],
  ['March 14, 2026 7:05 AM (GMT+1)', 60],
  ['1773471900', 0],
  ['1773471900123', 0],
  ['2026-03-14 07:05:00 -0800', -480],
  ['Sat Mar 14 2026 07:05:00 GMT+0100 (Central European Standard Time)', 60],
])('reads %s as 07:05 on March 14 at offset %s', (cell, offsetMinutes) => {
  expect(parseDate(cell, 'dmy')).toEqual({
    day: 20_526,
    time: { secondOfDay: 25_500, offsetMinutes },
  });
});

it.each([
  ['03/04/2026', 'dmy', '2026-04-03'],
  ['03/04/2026', 'mdy', '2026-03-04'],
  ['26-03-14', 'dmy', '2014-03-26'],
  ['01/02/98', 'dmy', '1998-02-01'],
  ['3/17/2026 Tue', 'mdy', '2026-03-17'],
  ['2024-02-29 07:05:00', 'dmy', '2024-02-29'],
  ['29/02/2024', 'dmy', '2024-02-29'],
  ['mar. 14 avr. 2026', 'mdy', '2026-04-14'],
] as const)('reads %s in %s order as %s', (cell, dateOrder, expectedDate) => {
  expect(toLocalDate(parseDate(cell, dateOrder).day)).toBe(expectedDate);
});

it.each([
  '',
  '31/02/2026',
  '29/02/2026',
  '2026-02-29 07:05:00',
  '2026-02-30 07:05:00',
  '2026-04-31 07:05:00',
  '2026-13-01',
  '2026-03-00',
  '1899-12-30',
  '14/03',
  'Mar 2026',
  '14 Mar 07:05',
  '14 jui 2026',
  '2026-03-14 25:00',
  '2026-03-14 soon',
  '93.4',
  '790000000',
])('rejects "%s"', (cell) => {
  expect(parseDate(cell, 'dmy')).toBeUndefined();
});
