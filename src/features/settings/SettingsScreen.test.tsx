import { screen } from '@testing-library/react-native';
import { buildTag, buildWeighIn } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButtons, pressControl } from '../../../test/screenActions';

async function openSettings(options, ...buttonNames) {
  const app = await renderApp(options);
  await openTab('Settings', ...buttonNames);
  return app;
}

describe('the profile', () => {
  it('converts the goal when the unit changes', async () => {
    await openSettings({ profile: { goalKg: 87 } }, /^Units/);

    await pressControl('radio', 'Stones');

    expect(screen.getByRole('button', { name: 'Goal, 13 st 9.8 lb' })).toBeOnTheScreen();
  });

  it('removes the goal when its field is emptied', async () => {
    await openSettings({ profile: { goalKg: 80 } }, /^Goal/);

    await enterText('Goal weight in kilograms', '');
    await pressButtons('Save');

    expect(screen.getByRole('button', { name: 'Goal, Not set' })).toBeOnTheScreen();
  });

  it('notes a goal below a BMI of 18.5', async () => {
    await openSettings({ profile: { heightCm: 170 } }, /^Goal/);

    await enterText('Goal weight in kilograms', '53');

    expect(screen.getByText(/below the usual healthy range/)).toBeOnTheScreen();
  });

  it('stores a start date', async () => {
    const { readStoredJournal } = await openSettings({}, /^Goal/);

    await pressControl('switch', 'Choose a start date');
    await pressButtons(/^Start date/, 'Monday, January 4', 'Save');

    expect((await readStoredJournal()).profiles[0].startDate).toBe('2027-01-04');
  });

  it('shows a saved height', async () => {
    await openSettings({}, /^Height/);

    await enterText('Height in centimeters', '168');
    await pressButtons('Save');

    expect(screen.getByRole('button', { name: 'Height, 168 cm' })).toBeOnTheScreen();
  });
});

describe('tags', () => {
  const tag = buildTag({ label: 'Rowing' });

  async function addTrainingTag(label) {
    await pressButtons('Add a tag to Training');
    await enterText('Name', label);
    await pressButtons('Save');
  }

  it.each([
    [true, 4],
    [false, 3],
  ])('with glp1Mode %s lists %i categories', async (glp1Mode, expectedCount) => {
    await openSettings({ profile: { glp1Mode } }, 'Tags');

    expect(screen.getAllByRole('button', { name: /^Add a tag to/ })).toHaveLength(expectedCount);
  });

  it('lists a new tag', async () => {
    await openSettings({}, 'Tags');

    await addTrainingTag('Rowing');

    expect(screen.getByRole('button', { name: 'Edit Rowing' })).toBeOnTheScreen();
  });

  it('refuses a second tag with the same label', async () => {
    await openSettings({}, 'Tags');

    await addTrainingTag(' walk');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have “Walk”.');
  });

  it('restores an archived tag that is added again', async () => {
    const { readStoredJournal } = await openSettings(
      { tags: [{ ...tag, isArchived: true }] },
      'Tags',
    );

    await addTrainingTag('Rowing');

    expect((await readStoredJournal()).tags).toEqual([tag]);
  });

  it('deletes an unused tag', async () => {
    const { readStoredJournal } = await openSettings({ tags: [tag] }, 'Tags');

    await pressButtons('Edit Rowing', 'Delete tag', 'Delete');

    expect((await readStoredJournal()).tags).toEqual([]);
  });

  describe('once archived', () => {
    const records = {
      tags: [{ ...tag, isArchived: true }],
      weighIns: [buildWeighIn({ tagIds: [tag.id] })],
    };

    it('stays on the Timeline', async () => {
      await renderApp(records);

      await openTab('Timeline');

      expect(screen.getByText('Rowing')).toBeOnTheScreen();
    });

    it('is absent from the picker', async () => {
      await renderApp(records);

      await pressButtons('Add weigh-in', 'All tags');

      expect(screen.queryByRole('checkbox', { name: 'Rowing' })).not.toBeOnTheScreen();
    });
  });
});
