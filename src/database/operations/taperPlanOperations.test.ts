import { getTimestampDaysAgo, NOW } from '../../../test/builders';
import { buildTwoStepPlan } from '../../../test/doseBuilders';
import { openTestDatabase } from '../../../test/testDatabase';
import { saveTaperPlan } from './taperPlanOperations';

async function saveOverStoredPlan(storedPlan, id: string) {
  const { database, readStoredJournal } = await openTestDatabase({ taperPlans: [storedPlan] });
  const { drug, steps, stopDate } = storedPlan;
  await database.runTransaction((transaction) =>
    saveTaperPlan(transaction, { id, drug, steps, stopDate }),
  );
  return (await readStoredJournal()).taperPlans;
}

it.each([
  ['earlier', getTimestampDaysAgo(1)],
  ['in the same second', NOW],
  ['while the clock was ahead', getTimestampDaysAgo(-1)],
])('orders a new plan after one that was created %s', async (_, createdAt) => {
  const plans = await saveOverStoredPlan(buildTwoStepPlan(3, { id: 'old', createdAt }), 'new');

  expect(plans.map(({ id }) => id)).toEqual(['old', 'new']);
});

it('keeps createdAt when a plan is edited', async () => {
  const storedPlan = buildTwoStepPlan(3);

  const [plan] = await saveOverStoredPlan(storedPlan, storedPlan.id);

  expect(plan.createdAt).toBe(storedPlan.createdAt);
});

it('clears cancelledAt when a cancelled plan is saved', async () => {
  const storedPlan = buildTwoStepPlan(3, { cancelledAt: NOW });

  const [plan] = await saveOverStoredPlan(storedPlan, storedPlan.id);

  expect(plan.cancelledAt).toBeUndefined();
});
