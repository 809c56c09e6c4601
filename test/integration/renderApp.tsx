import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import type { LocalRecordLists } from '@/domain/library/library';

import { buildStorageEntries } from '../../dev/sampleData/recordBuilders';
import { createFakeServices } from '../fakes/createFakeServices';

/** The services of a phone that has stored `records` and `documents`. */
export function createPhone(records: LocalRecordLists = {}, documents = {}) {
  return createFakeServices({ storageEntries: buildStorageEntries(records, documents) });
}

/** Starts the app and waits for its first screen. */
export async function launchApp(services: ReturnType<typeof createFakeServices>) {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

export function renderApp(records: LocalRecordLists = {}, documents = {}) {
  return launchApp(createPhone(records, documents));
}

export async function restartApp(services: ReturnType<typeof createFakeServices>) {
  await screen.unmountAsync();
  return launchApp(services);
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export function findAlert(name: RegExp) {
  return screen.findByRole('alert', { name });
}

/** Waits for the control with this role and name, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await userEvent.paste(
    fields.find((field) => field.type === 'TextInput'),
    text,
  );
}
