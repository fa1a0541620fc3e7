import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import fc from 'fast-check';
import { unparse } from 'papaparse';
import { buildInjection, buildWeighIn, NOW } from '../../../test/builders';
import { previewFile, readFixture, runPipeline } from '../../../test/importFiles';
import { formatJournalCsv } from '../export/formatJournalCsv';
import { injectionSchema } from '../records/injection';
import { EMPTY_JOURNAL } from '../records/journal';
import { weighInSchema } from '../records/weighIn';

dayjs.extend(utc);

const PARAMETERS = { seed: 20_270_108, numRuns: 300 };

const tokenTexts = fc.string({
  size: 'medium',
  unit: fc.constantFrom(
    ...'Date Time Weight kg st Fat Type Value Unit Drug Dose Name __proto__ constructor'.split(' '),
    ...'2026-03-14 03/04/26 1773471900 7:05 +0530 80 -1 1e999 2.5mg'.split(' '),
    ...',,,;\t |"\n\n\r{}[]:#',
  ),
});

const damagedFixtureTexts = fc
  .tuple(
    fc.constantFrom(...Object.keys(JSON.parse(readFixture('expected.json').toString()))),
    fc.nat(),
    fc.nat(40),
    tokenTexts,
  )
  .map(([fileName, position, deletedLength, insertedText]) => {
    const text = readFixture(fileName).toString();
    const index = position % text.length;
    return text.slice(0, index) + insertedText.slice(0, 12) + text.slice(index + deletedLength);
  });

const notes = fc
  .string({ unit: fc.constantFrom(...'aé餐🙂 ,;|"\'\t\n=+-@1') })
  .map((text) => `${text}.`.trim());

/** The first date is January 13, which settles the order of day and month. */
const weighInLists = fc
  .array(
    fc.record({
      minuteOfDay: fc.nat(1439),
      hundredths: fc.integer({ min: 2000, max: 40_000 }),
      fatTenths: fc.option(fc.integer({ min: 20, max: 700 }), { nil: undefined }),
      note: notes,
    }),
    { minLength: 1 },
  )
  .map((items) =>
    items.map(({ minuteOfDay, hundredths, fatTenths, note }, index) => ({
      measuredAt: dayjs
        .utc('2020-01-13')
        .add(index * 23, 'day')
        .add(minuteOfDay, 'minute')
        .format('YYYY-MM-DDTHH:mm:ssZ'),
      weightKg: hundredths / 100,
      bodyFatPct: fatTenths && fatTenths / 10,
      note,
    })),
  );

const layouts = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|', 'json'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  decimalMark: fc.constantFrom('.', ','),
  dateFormat: fc.constantFrom(
    'YYYY-MM-DD HH:mm',
    'DD.MM.YY H:mm',
    'M/D/YYYY h:mm A',
    'MMMM D, YYYY [at] h:mma',
    'ddd D-MMM-YY HH:mm:ss',
  ),
  titles: fc.constantFrom(
    ['Date', 'Weight (kg)', 'Body fat %', 'Notes'],
    ['DATUM', 'GEWICHT [KG]', 'KÖRPERFETT', 'NOTIZ'],
    ['Jour', 'Poids en kg', 'Masse grasse (%)', 'Commentaire'],
    ['fecha', 'peso_kg', 'grasa_corporal', 'notas'],
    ['Tijdstip', 'Lichaamsgewicht (kg)', 'Vetpercentage', 'Opmerking'],
  ),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
});

function formatTable(weighIns, { titles, columnOrder, dateFormat, decimalMark, ...csvOptions }) {
  const records = weighIns.map(({ measuredAt, weightKg, bodyFatPct = '', note }) => {
    const numbers = [weightKg, bodyFatPct].map((value) => String(value).replace('.', decimalMark));
    const guardedNote = /^'*[=+\-@\t]/.test(note) ? `'${note}` : note;
    const cells = [dayjs.utc(measuredAt).format(dateFormat), ...numbers, guardedNote];
    return Object.fromEntries(columnOrder.map((index) => [titles[index], cells[index]]));
  });
  return csvOptions.delimiter === 'json' ? JSON.stringify(records) : unparse(records, csvOptions);
}

it.each([
  ['arbitrary text', fc.string({ unit: 'binary' })],
  ['arbitrary bytes', fc.uint8Array()],
  ['arbitrary JSON', fc.json()],
  ['shuffled tokens', tokenTexts],
  ['a damaged export', damagedFixtureTexts],
])('returns only valid records, without throwing, for %s', async (_, contents) => {
  await fc.assert(
    fc.asyncProperty(contents, async (content) => {
      const { preview } = await runPipeline(content, { unit: 'kg', dateOrder: 'dmy' });

      const results = [
        ...(preview?.weighIns ?? []).map((item) => weighInSchema.safeParse(buildWeighIn(item))),
        ...(preview?.injections ?? []).map((item) =>
          injectionSchema.safeParse(buildInjection(item)),
        ),
      ];
      expect(results.filter(({ success }) => !success)).toEqual([]);
    }),
    PARAMETERS,
  );
});

it('reads a generated table back exactly', async () => {
  await fc.assert(
    fc.asyncProperty(weighInLists, layouts, async (weighIns, layout) => {
      expect(await previewFile(formatTable(weighIns, layout))).toMatchObject({
        weighIns,
        rowErrors: [],
      });
    }),
    PARAMETERS,
  );
});

it('reads the app’s own CSV export back exactly, in another time zone', async () => {
  const offsets = fc.constantFrom('+00:00', '+05:30', '-08:00', '+13:00');
  await fc.assert(
    fc.asyncProperty(weighInLists, offsets, notes, async (items, offset, text) => {
      const weighIns = [
        ...items.map((item) => ({
          ...item,
          measuredAt: item.measuredAt.replace('00+00:00', `30${offset}`),
          leanKg: 19.55,
        })),
        { measuredAt: `2026-03-14T12:00:00${offset}`, isDateOnly: true, weightKg: 90.72 },
      ];
      const injections = [
        {
          injectedAt: `2026-03-14T19:30:00${offset}`,
          drug: 'Zepbound',
          doseMg: 2.5,
          site: text,
          note: text,
        },
      ];
      const csvText = formatJournalCsv({
        ...EMPTY_JOURNAL,
        weighIns: weighIns.map(buildWeighIn),
        injections: injections.map(buildInjection),
        taperCheckIns: [
          {
            id: '2026-03-15',
            date: '2026-03-15',
            hunger: 3,
            stability: 'up',
            note: text,
            updatedAt: NOW,
          },
        ],
      });

      const preview = await previewFile(csvText, { timeZoneName: 'America/New_York' });

      expect(preview).toMatchObject({ weighIns, injections, rowErrors: [] });
    }),
    PARAMETERS,
  );
});
