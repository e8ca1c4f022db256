import { screen } from '@testing-library/react-native';

import { buildYouTubePage, PAGE_URL } from '../builders/page';
import {
  createImportServices,
  openImport,
  SMUDGED_LINE,
  submitLink,
} from '../importFlows';
import { pressControl, renderApp } from '../renderApp';

const VIDEO_URL = 'https://www.youtube.com/watch?v=abcdefghijk';

const getButton = (name: string) => screen.getByRole('button', { name });

test('check 8: an unsupported link shows the error with Screenshots and Paste', async () => {
  const webPages = { [PAGE_URL]: '<p>Sign in to continue.</p>' };
  await renderApp({ services: createImportServices({ webPages }) });
  await openImport('Link');

  await submitLink(PAGE_URL);

  expect(
    screen.getByText(
      "Couldn't read this link. Try screenshots or pasted text.",
    ),
  ).toBeOnTheScreen();
  expect(getButton('Screenshots')).toBeEnabled();
  expect(getButton('Paste')).toBeEnabled();
});

test('check 8: importing offline shows the offline message with Screenshots and Paste', async () => {
  const services = createImportServices();
  services.network.isConnected.mockResolvedValue(false);
  await renderApp({ services });
  await openImport('Link');

  await submitLink(PAGE_URL);

  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  expect(getButton('Screenshots')).toBeEnabled();
  expect(getButton('Paste')).toBeEnabled();
});

test('check 9: a smudged line is flagged Check and blocks Save until it is confirmed', async () => {
  const card = [
    'Pear Crisp',
    'Ingredients',
    '6 pears',
    SMUDGED_LINE,
    'Method',
    '1. Bake for 40 minutes.',
  ];
  await renderApp({ services: createImportServices({ imageTexts: { card } }) });
  await openImport('Scan card');
  await pressControl('Capture page');
  await pressControl('Done');
  await pressControl('Continue');

  expect(screen.getAllByText('Check')).toHaveLength(1);
  expect(getButton('Save')).toBeDisabled();

  await pressControl(new RegExp(`^Confirm.*${SMUDGED_LINE}`));

  expect(screen.queryByText('Check')).toBeNull();
  expect(getButton('Save')).toBeEnabled();
});

test('check 11: a recipe from a video description has an "Open video" link to its source', async () => {
  const webPages = { [VIDEO_URL]: buildYouTubePage() };
  const { services } = await renderApp({
    services: createImportServices({ webPages }),
  });
  await openImport('Link');
  await submitLink(VIDEO_URL);
  await pressControl('Save');

  await pressControl('Open video');

  expect(services.device.openUrl).toHaveBeenCalledWith(VIDEO_URL);
});
