import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { compareTimestamps, createTimestampAtInstant } from '../src/domain/dates/timestamp';
import { buildImportPreview, type ImportPreview } from '../src/domain/import/buildImportPreview';
import { DATE_ORDERS } from '../src/domain/import/cells/parseDate';
import { STONE_NOTATIONS } from '../src/domain/import/cells/parseDottedStones';
import type { Mapping } from '../src/domain/import/mapping/mapping';
import {
  findAmbiguousStones,
  listProfileNames,
  validateMapping,
} from '../src/domain/import/mapping/validateMapping';
import {
  COMMA_MEANINGS,
  readImportFile,
  type CommaMeaning,
  type MappedTable,
} from '../src/domain/import/readImportFile';
import { WEIGHT_UNITS } from '../src/domain/weight/units';
import { HOST_TIME_ZONE } from './hostTimeZone';

const USAGE =
  'Usage: npm run -s inspect:import -- FILE [--unit kg|lb|st] [--stones decimal|pounds] [--comma decimal|delimiter] [--date-order dmy|mdy] [--profile NAME]';

function parseChoice<Choice extends string>(
  flagName: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value);
  if (value !== undefined && choice === undefined) {
    throw new Error(`--${flagName} must be one of ${JSON.stringify(choices)}, got "${value}"`);
  }
  return choice;
}

async function readTable(filePath: string, commaMeaning?: CommaMeaning): Promise<MappedTable> {
  const { size } = await stat(filePath);
  const result = await readImportFile({ sizeBytes: size, readBytes: () => readFile(filePath) });
  if ('refusal' in result) {
    throw new Error(`${result.refusal.title}. ${result.refusal.message}`);
  }
  if ('table' in result) {
    return result;
  }
  if (!commaMeaning) {
    const { integerPart, fractionPart } = result.splitNumber;
    throw new Error(
      `Choose whether the comma in “${integerPart},${fractionPart}” is a decimal mark or a delimiter.`,
    );
  }
  return result.readings[commaMeaning];
}

/** The flags answer the app's questions. They do not override what the file states. */
async function inspectFile(): Promise<ImportPreview> {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      unit: { type: 'string' },
      stones: { type: 'string' },
      comma: { type: 'string' },
      'date-order': { type: 'string' },
      profile: { type: 'string' },
    },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const unit = parseChoice('unit', flags.unit, WEIGHT_UNITS);
  const stoneNotation = parseChoice('stones', flags.stones, STONE_NOTATIONS);
  const dateOrder = parseChoice('date-order', flags['date-order'], DATE_ORDERS);
  const commaMeaning = parseChoice('comma', flags.comma, COMMA_MEANINGS);

  const { table, mapping: inferred } = await readTable(filePath, commaMeaning);
  const profileNames = listProfileNames(table, inferred.columns);
  const mapping: Mapping = {
    ...inferred,
    unit: inferred.unit ?? unit,
    dateOrder: inferred.dateOrder ?? dateOrder,
    profileName: parseChoice('profile', flags.profile, profileNames),
  };
  if (findAmbiguousStones(table, mapping)) {
    mapping.stoneNotation = stoneNotation;
  }
  const questions = Object.values(validateMapping(table, mapping));
  if (questions.length > 0) {
    const profileLines =
      profileNames.length > 1 ? [`Profiles: ${JSON.stringify(profileNames)}`] : [];
    throw new Error([...questions, ...profileLines].join('\n'));
  }

  const now = createTimestampAtInstant(Date.now(), HOST_TIME_ZONE);
  const storedRecords = { weighIns: [], injections: [] };
  return buildImportPreview({ table, mapping }, { now, timeZone: HOST_TIME_ZONE, storedRecords });
}

function printPreview({ weighIns, injections, duplicateCount, rowErrors }: ImportPreview): void {
  const report = {
    weighIns: weighIns
      .map(({ measuredAt, weightKg, bodyFatPct, note }) => ({
        measuredAt,
        weightKg,
        bodyFatPct,
        note,
      }))
      .sort((first, second) => compareTimestamps(first.measuredAt, second.measuredAt)),
    injections: injections
      .map(({ injectedAt, drug, doseMg }) => ({ injectedAt, drug, doseMg }))
      .sort((first, second) => compareTimestamps(first.injectedAt, second.injectedAt)),
    duplicateCount,
    rowErrors,
  };
  console.log(JSON.stringify(report, undefined, 2));
}

inspectFile().then(printPreview, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
