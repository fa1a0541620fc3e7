const MIN_MONTH_ABBREVIATION_LENGTH = 3;
const MIN_WEEKDAY_ABBREVIATION_LENGTH = 2;

const MONTH_NAMES = [
  'january januar janner janvier enero januari',
  'february februar fevrier febrero februari',
  'march marz maerz mrz mars marzo maart mrt',
  'april avril abril',
  'may mai mayo mei',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto augustus',
  'september septembre septiembre setiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
];

const WEEKDAY_NAMES = `monday tuesday wednesday thursday friday saturday sunday
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  lundi mardi mercredi jeudi vendredi samedi dimanche
  lunes martes miercoles jueves viernes sabado domingo
  maandag dinsdag woensdag donderdag vrijdag zaterdag zondag`;

function listAbbreviations(names: string, minLength: number): string[] {
  return names
    .split(/\s+/)
    .flatMap((name) => [...name].map((_, index) => name.slice(0, index + 1)))
    .filter((abbreviation) => abbreviation.length >= minLength);
}

/** Months count from 1. `jui` is omitted because it abbreviates both `juin` and `juillet`. */
export const MONTH_BY_NAME: ReadonlyMap<string, number> = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    listAbbreviations(names, MIN_MONTH_ABBREVIATION_LENGTH)
      .filter((name) => name !== 'jui')
      .map((name) => [name, index + 1] as const),
  ),
);

export const WEEKDAY_WORDS: ReadonlySet<string> = new Set(
  listAbbreviations(WEEKDAY_NAMES, MIN_WEEKDAY_ABBREVIATION_LENGTH),
);
