import { expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { openClient } from '../support/clientSteps';
import { getButton, getTextbox, getVisibleText } from '../support/elements';

test.describe('on the demo boutique', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, getDemoLogin('manager'));
    await openClient(page, 'Ananya Rao');
  });

  test('new measurement set', async ({ page }) => {
    await getButton(page, 'Measure another garment').click();
    await getButton(page, 'Save measurements').click();
    await captureScreen(page, 'measurements-new');
    await getButton(page, /^Copy from/).click();
    await getTextbox(page, 'Shoulder').click();
    await getButton(page, '¾').click();
    await captureScreen(page, 'measurements-keypad');
    await getTextbox(page, 'Shoulder').fill('141');
    await getButton(page, 'Done').click();
    await getButton(page, 'Save measurements').click();
    await captureScreen(page, 'measurements-invalid');
    await getTextbox(page, 'Notes').click();
    await captureScreen(page, 'measurements-end');
    await getButton(page, 'Add a measurement').click();
    await captureScreen(page, 'measurements-add-field');
  });

  test('measurements on the order form', async ({ page }) => {
    await getButton(page, 'New order').click();
    await getButton(page, /^Measurements/).click();
    await captureScreen(page, 'measurements-picker');
    await page.getByText('Take new measurements').click();
    await getTextbox(page, 'Length').click();
    await captureScreen(page, 'measurements-sheet');
  });
});

test('measurement edit and its conflict', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  const { id } = await owner.createMeasurementSet(client);
  await owner.createConfirmedOrder(client, { measurementSetId: id });
  await signIn(page, owner);
  await openClient(page, 'Ananya Rao');
  await getButton(page, 'Edit Blouse measurements').click();
  await captureScreen(page, 'measurements-edit');

  await getTextbox(page, 'Waist').fill('32');
  await getButton(page, 'Done').click();
  await owner.patch(`/measurement-sets/${id}`, { values: { waist: 31 } });
  await getButton(page, 'Save changes').click();
  await expect(getVisibleText(page, 'Changed on another phone')).toBeVisible();
  await captureScreen(page, 'measurements-conflict');
});
