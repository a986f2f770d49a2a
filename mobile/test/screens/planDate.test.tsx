import { screen } from '@testing-library/react-native';
import { advanceMinutes } from '../support/clock';
import { tapControl } from '../support/launchApp';
import { launchPlan } from '../support/planSteps';

const getSelectedDay = () => screen.getByRole('radio', { checked: true });

test('Autopilot on a Sunday night shows the week that it filled', async () => {
  jest.setSystemTime(new Date(2027, 1, 14, 22));
  await launchPlan();

  await tapControl('Autopilot');
  await tapControl('Schedule 3 posts');

  expect(getSelectedDay()).toHaveAccessibleName(/15 February, 1 post/);
});

describe('with next week selected', () => {
  beforeEach(async () => {
    await launchPlan();
    await tapControl('Next week');
  });

  test('returning from another tab keeps the week', async () => {
    await tapControl('Create', 'tab');
    await tapControl('Plan', 'tab');

    expect(getSelectedDay()).toHaveAccessibleName(/15 February/);
  });

  test('pressing the selected tab returns to today', async () => {
    await tapControl('Plan', 'tab');

    expect(getSelectedDay()).toHaveAccessibleName(/ 9 February/);
  });

  test('a new day returns to today', async () => {
    jest.setSystemTime(new Date(2027, 1, 10));
    await advanceMinutes(1);

    expect(getSelectedDay()).toHaveAccessibleName(/10 February/);
  });

  test('the weekly goal opens the current week', async () => {
    await tapControl('Today', 'tab');
    await tapControl(/Weekly goal/);

    expect(getSelectedDay()).toHaveAccessibleName(/ 9 February/);
  });
});
