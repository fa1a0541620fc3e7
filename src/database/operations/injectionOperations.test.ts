import { buildProfile } from '../../../test/builders';
import { buildInjectionDaysAgo } from '../../../test/doseBuilders';
import { openTestDatabase } from '../../../test/testDatabase';
import { addInjections, deleteInjection, saveInjection } from './injectionOperations';

const WEEKLY_INJECTION = buildInjectionDaysAgo(9, { drug: 'Zepbound' });
const DAILY_INJECTION = buildInjectionDaysAgo(1, { drug: 'Saxenda', doseMg: 0.6 });

async function readIntervalAfterWrite({ doseIntervalDays, injections }, operation) {
  const profiles = [buildProfile({ doseIntervalDays })];
  const { database, readStoredJournal } = await openTestDatabase({ profiles, injections });
  await database.runTransaction(operation);
  return (await readStoredJournal()).profiles[0].doseIntervalDays;
}

describe('with a weekly product every 10 days', () => {
  const journal = { doseIntervalDays: 10, injections: [WEEKLY_INJECTION] };

  it('switches to a daily interval when a daily product becomes the latest', async () => {
    const operation = (transaction) => addInjections(transaction, [DAILY_INJECTION]);

    expect(await readIntervalAfterWrite(journal, operation)).toBe(1);
  });

  it('keeps the interval when an older injection of a daily product is added', async () => {
    const olderInjection = buildInjectionDaysAgo(400, { drug: 'Saxenda' });
    const operation = (transaction) => addInjections(transaction, [olderInjection]);

    expect(await readIntervalAfterWrite(journal, operation)).toBe(10);
  });

  it('prefers the interval that the user entered', async () => {
    const operation = (transaction) => saveInjection(transaction, DAILY_INJECTION, 2);

    expect(await readIntervalAfterWrite(journal, operation)).toBe(2);
  });
});

it('returns to a weekly interval when the only injection of a daily product is deleted', async () => {
  const journal = { doseIntervalDays: 1, injections: [WEEKLY_INJECTION, DAILY_INJECTION] };
  const operation = (transaction) => deleteInjection(transaction, DAILY_INJECTION.id);

  expect(await readIntervalAfterWrite(journal, operation)).toBe(7);
});
