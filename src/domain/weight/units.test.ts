import { buildFormatter } from '../../../test/builders';
import { computeWeightChange } from './units';

it.each([
  ['187.0 lb', '187.6 lb', '+0.6 lb', 84.8, 85.1, 'lb'],
  ['13 st 5.0 lb', '13 st 5.6 lb', '+0.6 lb', 84.8, 85.1, 'st'],
  ['90.0 kg', '89.1 kg', '−0.9 kg', 90.04, 89.06, 'kg'],
  ['90.0 kg', '90.0 kg', '0.0 kg', 90.04, 89.96, 'kg'],
])(
  'displays the change from %s to %s as %s',
  (_start, _end, expectedText, startKg, endKg, unit) => {
    const changeKg = computeWeightChange(startKg, endKg, unit);

    expect(buildFormatter(unit).formatWeightChange(changeKg)).toBe(expectedText);
  },
);
