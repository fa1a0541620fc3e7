import type { WeightUnit } from '../../weight/units';

/** In a `st+lb` column, `13.7` is 13 st 7 lb. In a `st` column it is decimal stones. */
export type MassUnit = WeightUnit | 'g' | 'oz' | 'st+lb';
export type Unit = MassUnit | '%' | 'ppm' | 'mg' | 'mcg';

/** Of several weight columns, the one whose unit comes first here is read. */
export const MASS_UNITS: readonly MassUnit[] = ['kg', 'g', 'lb', 'st+lb', 'st', 'oz'];

const UNIT_NAMES: [Unit, string][] = [
  ['kg', 'kg kgs kilo kilos kilogram kilograms kilogramm kilogramme kilogrammes kilogramos'],
  ['lb', 'lb lbs pound pounds livres libras'],
  ['st', 'st stone stones'],
  ['g', 'g gram grams gramm grammes gramos'],
  ['oz', 'oz ounce ounces'],
  ['%', '% pct percent percentage prozent pourcentage porcentaje procent'],
  ['ppm', 'ppm'],
  ['mg', 'mg milligram milligrams'],
  ['mcg', 'mcg ug μg'],
];

export const UNIT_BY_NAME: ReadonlyMap<string, Unit> = new Map(
  UNIT_NAMES.flatMap(([unit, names]) => names.split(' ').map((name) => [name, unit] as const)),
);

export function toMassUnit(unit: string | undefined): MassUnit | undefined {
  return MASS_UNITS.find((massUnit) => massUnit === unit);
}
