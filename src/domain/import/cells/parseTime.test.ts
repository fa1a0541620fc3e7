import { parseTime, parseUtcOffset } from './parseTime';

it.each([
  ['8:30:00 AM', '08:30:00'],
  ['12:20 AM', '00:20:00'],
  ['12:10\u202fPM', '12:10:00'],
  ['9:40 p. m.', '21:40:00'],
  ['7pm', '19:00:00'],
  ['7h', '07:00:00'],
  ['7 h 05', '07:05:00'],
  ['07.05 uur', '07:05:00'],
  ['6:48 Uhr', '06:48:00'],
  ['23:59:59.999', '23:59:59'],
  ['7:05 PM EST', '19:05:00'],
])('reads %s as %s', (cell, expectedTime) => {
  const { secondOfDay } = parseTime(cell);

  expect(new Date(secondOfDay * 1000).toISOString().slice(11, 19)).toBe(expectedTime);
});

it.each(['7', '0.25', '24:00', '7:60', '7:5', '13:00 AM', '7:05 evening', '7:05 night'])(
  'rejects %s',
  (cell) => {
    expect(parseTime(cell)).toBeUndefined();
  },
);

it.each([
  ['Z', 0],
  ['UTC+05:30', 330],
  ['-0400', -240],
  ['GMT+1', 60],
  ['+15:00', undefined],
  ['Europe/Berlin', undefined],
])('reads the offset %s as %s', (cell, expectedMinutes) => {
  expect(parseUtcOffset(cell)).toBe(expectedMinutes);
});
