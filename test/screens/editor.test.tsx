import { act, fireEvent, screen } from '@testing-library/react-native';

import * as scaleStep from '../../src/domain/amount/scaleStep';
import { MAX_TEXT_LENGTH } from '../../src/domain/limits';
import type { Meal } from '../../src/domain/schedule';
import { editorDraftAtom, recipesByIdAtom } from '../../src/store';
import { buildMeal } from '../builders/meal';
import { buildRecipe } from '../builders/recipe';
import {
  finishAnimations,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';

const PHOTO = { uri: 'file:///tmp/photo.jpg', width: 800, height: 600 };

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
  await finishAnimations();
}

async function openPaste(text: string) {
  const app = await renderApp();
  await openTab('Recipes');
  await pressControl(/^Paste text/);
  await typeText('Recipe text', text);
  return app;
}

async function reviewSteps(...steps: string[]) {
  const directions = steps.map((step, index) => `${index + 1}. ${step}`);
  const app = await openPaste(
    `Supper\n\nIngredients\n2 onions\n1 cup rice\n\nDirections\n${directions.join(
      '\n',
    )}`,
  );
  await pressControl('Continue');
  return { ...app, getDraft: () => app.store.get(editorDraftAtom)!.recipe };
}

async function editSavedRecipe(recipe = buildRecipe(), meals: Meal[] = []) {
  const app = await renderApp({ recipes: [recipe], meals });
  await openTab('Recipes');
  await pressControl(/^Tomato Sauce/);
  await pressControl(/^Edit/);
  return app;
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

describe('paste', () => {
  test('text with no recipe gets a message and stays in the field', async () => {
    await openPaste('See you at six!');
    await pressControl('Continue');
    expect(screen.getByText(/Couldn't find a recipe/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('See you at six!')).toBeOnTheScreen();
  });

  test('text over the limit is refused before Continue', async () => {
    await openPaste('a'.repeat(MAX_TEXT_LENGTH + 1));
    expect(screen.getByText(/up to 100,000 characters/)).toBeOnTheScreen();
  });

  test('the clipboard is appended to the typed text', async () => {
    const { services } = await openPaste('Soup');
    services.device.readClipboardText.mockResolvedValue('2 leeks');
    await pressControl('Paste from clipboard');
    expect(screen.getByLabelText('Recipe text').props.value).toBe(
      'Soup\n2 leeks',
    );
  });

  test('a link is handed to link import', async () => {
    await openPaste('example.com/soup');
    await pressControl('Import from this link');
    expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue(
      'https://example.com/soup',
    );
  });

  test('leaving with text asks first', async () => {
    await openPaste('2 leeks');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByDisplayValue('2 leeks')).toBeOnTheScreen();
  });

  test('a recipe written from scratch needs a title', async () => {
    const { store } = await openPaste('');
    await pressControl('Write one from scratch');
    await pressControl('Save');
    expect(screen.getByText('Give the recipe a title.')).toBeOnTheScreen();
    expect(store.get(recipesByIdAtom).size).toBe(0);
  });
});

describe('times', () => {
  test('each step is confirmed with one tap', async () => {
    const { getDraft } = await reviewSteps(
      'Chop the onions.',
      'Simmer for 20 minutes.',
      'Slice the bread.',
    );
    await pressControl(/^About \d+ min, step 1/);
    await pressControl(/^Time confirmed, step 2/, 'checkbox');
    await pressControl('When ready, step 3');
    expect(getDraft().steps).toMatchObject([
      { timeConfirmed: true, durationMin: expect.any(Number) },
      { timeConfirmed: true, durationMin: 20 },
      { timeConfirmed: true, durationMin: null },
    ]);
  });

  test('an overnight step blocks Save until it is marked "Do ahead"', async () => {
    await reviewSteps('Soak the rice overnight.', 'Boil for 10 minutes.');
    expect(getSaveButton()).toBeDisabled();
    await pressControl('Do ahead, step 1');
    expect(getSaveButton()).toBeEnabled();
  });

  test('a per-weight step is confirmed only with a duration', async () => {
    const { getDraft } = await reviewSteps('Roast 20 minutes per pound.');
    expect(screen.getByRole('checkbox')).toBeDisabled();
    await pressControl(/^Set time/);
    await typeText('Hours', '1');
    await typeText('Minutes', '20');
    await typeText('Oven temperature (°F)', '375');
    await pressControl('Confirm time');
    expect(getDraft().steps[0]).toMatchObject({
      durationMin: 80,
      ovenTemperatureF: 375,
      timeConfirmed: true,
      checkFlag: false,
    });
  });

  test('the oven switch reveals the temperature of the preheat', async () => {
    const { getDraft } = await reviewSteps(
      'Preheat the oven to 325°F.',
      'Simmer the rice for 90 minutes.',
    );
    await pressControl(/change the time of step 2/);
    expect(screen.queryByLabelText('Oven temperature (°F)')).toBeNull();
    await pressControl('In the oven', 'switch');
    expect(
      screen.getAllByLabelText('Oven temperature (°F)').at(-1),
    ).toHaveDisplayValue('325');
    await pressControl('Confirm time');
    expect(getDraft().steps[1]).toMatchObject({
      usesOven: true,
      ovenTemperatureF: 325,
    });
  });

  test('switching the oven off discards an invalid temperature', async () => {
    const { getDraft } = await reviewSteps(
      'Mix.',
      'Roast the rice at 400°F for 90 minutes.',
    );
    await pressControl(/change the time of step 2/);
    await typeText('Oven temperature (°F)', '5');
    await pressControl('In the oven', 'switch');
    await pressControl('Confirm time');
    expect(getDraft().steps[1]).toMatchObject({
      usesOven: false,
      ovenTemperatureF: null,
      timeConfirmed: true,
    });
  });

  test('the offered preheat is inserted before the oven step', async () => {
    const { getDraft } = await reviewSteps('Mix.', 'Bake at 400°F for 1 hour.');
    await pressControl('Add a preheat step');
    expect(getDraft().steps[1]).toMatchObject({
      kind: 'preheat',
      ovenTemperatureF: 400,
    });
  });
});

describe('lines', () => {
  test('closing the sheet of a line keeps the typed text', async () => {
    await reviewSteps('Boil for 10 minutes.');
    await pressControl('2 onions');
    await typeText('Ingredient', '3 onions');
    await pressControl('Close');
    expect(screen.getByRole('button', { name: '3 onions' })).toBeOnTheScreen();
  });

  test('a step splits at the cursor', async () => {
    const { getDraft } = await reviewSteps('Boil. Drain.', 'Serve.');
    await pressControl(/^Step 1,/);
    fireEvent(screen.getByLabelText('Direction'), 'selectionChange', {
      nativeEvent: { selection: { start: 5, end: 5 } },
    });
    await pressControl('Split at cursor');
    expect(getDraft().steps.map(step => step.text)).toEqual([
      'Boil.',
      'Drain.',
      'Serve.',
    ]);
  });

  test('Undo restores a deleted line', async () => {
    const { getDraft } = await reviewSteps('Boil for 10 minutes.');
    const { ingredients } = getDraft();
    await pressControl('2 onions');
    await pressControl('Delete line');
    expect(getDraft().ingredients).toHaveLength(1);
    await pressControl('Undo');
    expect(getDraft().ingredients).toEqual(ingredients);
  });

  test('a screen reader moves a line with its actions', async () => {
    const { getDraft } = await reviewSteps('Boil for 10 minutes.');
    await act(async () =>
      fireEvent(screen.getByLabelText('2 onions'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
      }),
    );
    expect(getDraft().ingredients[1]?.text).toBe('2 onions');
  });

  test('a keystroke renders no step, and a confirmation renders one', async () => {
    await reviewSteps('Boil 10 minutes.', 'Cool 5 minutes.', 'Chill 1 hour.');
    const segmentText = jest.spyOn(scaleStep, 'segmentStepText');
    await typeText('Title', 'Rice');
    await typeText('Notes', 'Good cold.');
    expect(segmentText).not.toHaveBeenCalled();
    await pressControl(/^Time confirmed, step 2/, 'checkbox');
    expect(segmentText).toHaveBeenCalledTimes(1);
    segmentText.mockRestore();
  });
});

describe('drafts', () => {
  test('a draft reopens after the app is killed', async () => {
    const { services } = await reviewSteps('Boil for 10 minutes.');
    await typeText('Title', 'Plain Rice');
    await restartApp(services);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Plain Rice');
  });

  test('Back from a newly saved recipe leads to the Recipes tab', async () => {
    await reviewSteps('Boil for 10 minutes.');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByRole('button', { name: /^Supper/ })).toBeOnTheScreen();
  });

  test('Back from a recipe imported in the planner leads to the planner', async () => {
    await renderApp();
    await pressControl('Plan a dinner');
    await pressControl('Add recipes');
    await pressControl(/^Paste text/);
    await pressControl('Write one from scratch');
    await typeText('Title', 'Toast');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByRole('radio', { name: /^Holiday/ })).toBeOnTheScreen();
  });

  test('an unchanged edit closes without a question', async () => {
    const { store } = await editSavedRecipe();
    await pressControl('Close');
    expect(store.get(editorDraftAtom)).toBeNull();
  });

  test('discarding an edit deletes only the photo that it added', async () => {
    const { services } = await editSavedRecipe(
      buildRecipe({ photoName: 'saved.jpg' }),
    );
    services.imageStore.images.set('saved.jpg', new Uint8Array());
    services.pickImages.mockResolvedValue([PHOTO]);
    await pressControl('Change photo');
    expect(services.imageStore.images.size).toBe(2);
    await pressControl('Close');
    await pressControl('Discard');
    expect([...services.imageStore.images.keys()]).toEqual(['saved.jpg']);
  });

  test('a removed photo is deleted once the edit is saved', async () => {
    const { services } = await editSavedRecipe(
      buildRecipe({ photoName: 'saved.jpg' }),
    );
    services.imageStore.images.set('saved.jpg', new Uint8Array());
    await pressControl('Remove photo');
    expect(services.imageStore.images.size).toBe(1);
    await pressControl('Save');
    expect(services.imageStore.images.size).toBe(0);
  });

  test('saving an unconfirmed time names the meal that returns to draft', async () => {
    const recipe = buildRecipe();
    await editSavedRecipe(recipe, [
      { ...buildMeal([recipe]), title: 'Pasta night', state: 'scheduled' },
    ]);
    await pressControl(/^Time confirmed/, 'checkbox');
    await pressControl('Save');
    expect(screen.getByText(/Back to draft.*Pasta night/)).toBeOnTheScreen();
  });
});
