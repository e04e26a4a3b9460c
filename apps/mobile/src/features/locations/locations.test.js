import { screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';

import { renderScreen } from '../../../test';
import referenceData from '../../../test/referenceData.json';
import { findLocation, formatLocation, LocationField } from '.';
import { searchLocations } from './locationSearch';

const { states } = referenceData.locations;

test.each([
  ['lagos state', 'Lagos', null],
  ['Lekki', 'Lagos', 'Lekki'],
  ['VI', 'Lagos', 'Victoria Island'],
  ['V.I.', 'Lagos', 'Victoria Island'],
  ['Ikeja', 'Lagos', 'Ikeja'],
  ['ikeja, Lagos State, Nigeria', 'Lagos', 'Ikeja'],
  ['suru', 'Lagos', 'Surulere'],
  ['Abuja', 'Abuja (FCT)', null],
  ['FCT', 'Abuja (FCT)', null],
  ['abj', 'Abuja (FCT)', null],
  ['Wuse 2', 'Abuja (FCT)', 'Wuse 2'],
  ['wuse II', 'Abuja (FCT)', 'Wuse 2'],
  ['PH', 'Rivers', 'Port Harcourt'],
  ['Portharcourt', 'Rivers', 'Port Harcourt'],
  ['harcourt', 'Rivers', 'Port Harcourt'],
  ['Akwa-Ibom', 'Akwa Ibom', null],
  ['Nassarawa', 'Nasarawa', null],
  ['Ọ̀ṣun', 'Osun', null],
  ['Oshogbo', 'Osun', 'Osogbo'],
  ['\u202aile ife\u202c', 'Osun', 'Ile-Ife'],
  ['jamaare', 'Bauchi', "Jama'are"],
])('searching for %j finds %s, %s first', (text, state, city) => {
  expect(searchLocations(states, text)[0]).toEqual({ state, city });
});

test.each(['(', '\\', '🙂', 'Atlantis'])('searching for %j finds nothing', (text) => {
  expect(searchLocations(states, text)).toEqual([]);
});

test('findLocation accepts no partial name', () => {
  expect(findLocation(states, 'Lek')).toBeUndefined();
});

test('formatLocation names a city that is called after its state once', () => {
  expect(formatLocation({ state: 'Kano', city: 'Kano' })).toBe('Kano');
});

function LocationForm() {
  const form = useForm({ defaultValues: { location: null } });
  return (
    <FormProvider {...form}>
      <LocationField name="location" label="Location" />
    </FormProvider>
  );
}

async function openPicker() {
  const { user } = renderScreen('LocationForm', { component: LocationForm });
  await user.press(await screen.findByRole('button', { name: 'Location' }));
  return {
    choose: async (name) => user.press(await screen.findByRole('button', { name })),
    search: async (placeholder, text) => user.paste(await screen.findByPlaceholderText(placeholder), text),
  };
}

test('a state and then one of its towns can be chosen', async () => {
  const { choose } = await openPicker();

  await choose('Oyo');
  await choose('Ibadan');

  expect(await screen.findByRole('button', { name: 'Location: Ibadan, Oyo' })).toBeOnTheScreen();
});

test('an unlisted town can be typed after its state', async () => {
  const { choose, search } = await openPicker();

  await choose('Oyo');
  await search('Search, or type your town', ' igbo-ora ');
  await choose('Use “Igbo-Ora”');

  expect(await screen.findByRole('button', { name: 'Location: Igbo-Ora, Oyo' })).toBeOnTheScreen();
});

test('an unlisted town can be typed before its state', async () => {
  const { choose, search } = await openPicker();

  await search('State, city or area', 'eruwa');
  await choose('Use “Eruwa”');
  await choose('Oyo');

  expect(await screen.findByRole('button', { name: 'Location: Eruwa, Oyo' })).toBeOnTheScreen();
});

test('an unlisted town can be typed with its state', async () => {
  const { choose, search } = await openPicker();

  await search('State, city or area', 'eruwa, oyo state');
  await choose('Eruwa, Oyo');

  expect(await screen.findByRole('button', { name: 'Location: Eruwa, Oyo' })).toBeOnTheScreen();
});
