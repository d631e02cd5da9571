import type { Page } from '@playwright/test';

import type { MeasurementSet } from '@/types';

import { type Account, expect, signIn, test } from './support';
import { openClient } from './support/clientSteps';
import { getButton, getTextbox } from './support/elements';
import { openCorrection, pressButtons } from './support/forms';

async function openEditForm(page: Page, account: Account) {
  await signIn(page, account);
  await openClient(page, 'Ananya Rao');
  await getButton(page, 'Edit Blouse measurements').click();
}

async function saveValue(page: Page, name: string, text: string) {
  await getTextbox(page, name).fill(text);
  await pressButtons(page, 'Done', 'Save changes');
}

test('measurements are entered with the keypad, and a copy shows what changed', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await owner.createClient();
  await signIn(page, owner);
  await openClient(page, 'Ananya Rao');

  await getButton(page, 'Take measurements').click();
  await getTextbox(page, 'Length').click();
  await pressButtons(page, '1', '4', '½', 'Next', '1', '5', 'Backspace', '3', 'Decimal point', '2', '5', 'Done');
  await getButton(page, 'Add a measurement').click();
  await getTextbox(page, 'Name').fill('Bicep');
  await pressButtons(page, 'Add', '1', '1', 'Next', 'Save measurements');
  await expect(page.getByRole('group', { name: 'Shoulder: 13¼ in' })).toBeVisible();

  await getButton(page, 'New set from this one').click();
  await getTextbox(page, 'Length').click();
  await pressButtons(page, '1', '5');
  await expect(page.getByText('was 14½')).toBeVisible();
  await pressButtons(page, 'Done', 'Save measurements');

  await expect(page.getByRole('group', { name: 'Length: 15 in, +½ since last time' })).toBeVisible();
  expect((await owner.list<MeasurementSet>('/measurement-sets')).map(({ values }) => values)).toEqual([
    { length: 15, shoulder: 13.25, bicep: 11 },
    { length: 14.5, shoulder: 13.25, bicep: 11 },
  ]);
});

test('two phones that edit different values of a set both keep their edit', async ({ page, openPhone, api }) => {
  const owner = await api.createBoutique();
  const { id } = await owner.createMeasurementSet(await owner.createClient());
  const otherPage = await openPhone();
  await openEditForm(page, owner);
  await openEditForm(otherPage, await owner.addMember('frontdesk'));

  await saveValue(otherPage, 'Bust', '37');
  await expect(otherPage.getByRole('group', { name: 'Bust: 37 in' })).toBeVisible();
  await saveValue(page, 'Waist', '30 1/2');

  await expect(page.getByRole('group', { name: 'Waist: 30½ in' })).toBeVisible();
  expect((await owner.get<MeasurementSet>(`/measurement-sets/${id}`)).values).toEqual({ bust: 37, waist: 30.5 });
});

test('the second of two phones to edit one value sees the first edit and can save again', async ({
  page,
  openPhone,
  api,
}) => {
  const owner = await api.createBoutique();
  const { id } = await owner.createMeasurementSet(await owner.createClient());
  const otherPage = await openPhone();
  await openEditForm(page, owner);
  await openEditForm(otherPage, await owner.addMember('frontdesk'));

  await getTextbox(otherPage, 'Bust').fill('37');
  await saveValue(otherPage, 'Waist', '31');
  await expect(otherPage.getByRole('group', { name: 'Waist: 31 in' })).toBeVisible();
  await saveValue(page, 'Waist', '32');

  await expect(page.getByRole('alert')).toContainText('Bust is now 37 (was 36). Waist is now 31 (was 30).');
  await expect(getTextbox(page, 'Waist')).toHaveValue('32');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('group', { name: 'Waist: 32 in' })).toBeVisible();
  expect((await owner.get<MeasurementSet>(`/measurement-sets/${id}`)).values).toEqual({ bust: 37, waist: 32 });
});

test('an offline edit in inches is fixed after another phone switched the set to centimetres', async ({
  page,
  context,
  api,
}) => {
  const owner = await api.createBoutique();
  const { id } = await owner.createMeasurementSet(await owner.createClient());
  await openEditForm(page, owner);
  await context.setOffline(true);
  await saveValue(page, 'Waist', '32');
  await expect(page.getByRole('group', { name: 'Waist: 32 in' })).toBeVisible();
  await owner.patch(`/measurement-sets/${id}`, { unit: 'cm', values: { bust: 94, waist: 76.2 } });
  await context.setOffline(false);

  await expect(page.getByRole('group', { name: 'Bust: 94 cm' })).toBeVisible();
  await openCorrection(page);
  await expect(page.getByText('The set is now in centimetres. Bust is now 94 (was 91.4).')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
  expect(await owner.get(`/measurement-sets/${id}`)).toMatchObject({ unit: 'in', values: { bust: 37, waist: 32 } });
});
