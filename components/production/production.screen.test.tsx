import { act, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STAGE_SEQUENCE } from '@/constants/labels';
import { pressControl } from '@/tests/interactions';
import { buildClient, buildMember, buildOrder, buildTask } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';
import { buildErrorResponse, type StubApi } from '@/tests/stubApi';

const client = buildClient();
const tailor = buildMember('tailor', { name: 'Imran Shaikh' });
const blouse = buildOrder(client);
const blouseTasks = STAGE_SEQUENCE.map((stage) => buildTask(blouse, stage));
const kurti = buildOrder(client, {
  number: 143,
  garmentType: 'Kurti',
  status: 'in_production',
  currentStage: 'cutting',
});
const kurtiCutting = buildTask(kurti, 'cutting', { status: 'started', assigneeId: tailor.id, dueDate: '2020-01-01' });
const records = { clients: [client], orders: [blouse, kurti], tasks: [...blouseTasks, kurtiCutting] };
const teamRecords = { ...records, members: [tailor] };

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function countPolls(api: StubApi) {
  return api.requests.filter(({ route }) => route === 'GET /tasks').length;
}

describe('production board', () => {
  test('shows only the tapped stage', async () => {
    await renderApp('/production', { records: teamRecords });

    await pressControl('checkbox', 'Cutting: 1 order');

    expect(screen.getByText('Kurti')).toBeVisible();
    expect(screen.queryByText('Blouse')).toBeNull();
  });

  test('filters the orders and counts by assignee', async () => {
    await renderApp('/production', { records: teamRecords });

    await pressControl('button', 'Filter by assignee');
    await pressControl('button', 'Unassigned');

    expect(screen.getByRole('checkbox', { name: 'Cutting: 0 orders' })).toBeVisible();
    expect(screen.getByText('Blouse')).toBeVisible();
    expect(screen.queryByText('Kurti')).toBeNull();
  });

  test('lists an order that has no tasks yet', async () => {
    await renderApp('/production', { records: { ...records, tasks: [] } });

    expect(screen.getByText('Blouse')).toBeVisible();
  });

  test('drops "Live" when the phone goes offline', async () => {
    const { device } = await renderApp('/production', { records });
    expect(screen.getByText(/Live/)).toBeVisible();

    await act(async () => device.setOnline(false));

    expect(screen.queryByText(/Live/)).toBeNull();
  });

  test('polls every 3 seconds only while it is focused', async () => {
    const { api } = await renderApp('/production', { records });
    await advanceTime(1000);
    const initialPollCount = countPolls(api);

    await advanceTime(6000);
    expect(countPolls(api) - initialPollCount).toBe(2);

    await act(async () => router.push('/inbox'));
    await advanceTime(6000);
    expect(countPolls(api) - initialPollCount).toBe(2);
  });

  test('assigns every open stage in one step', async () => {
    const { api } = await renderApp('/production', { records: teamRecords });

    await pressControl('button', /^Blouse/);
    await pressControl('button', 'Assign all stages');
    await pressControl('button', /Tailor · 1 task to do/);

    await waitFor(() =>
      expect(api.listWrites()).toEqual(
        blouseTasks.map(({ id }) => ({ route: `PATCH /tasks/${id}`, body: { assigneeId: tailor.id } })),
      ),
    );
  });

  test('skips a stage from its sheet', async () => {
    const { api } = await renderApp('/production', { records: teamRecords });

    await pressControl('button', /^Kurti/);
    await pressControl('button', 'Skip this stage');

    await waitFor(() => expect(api.listWrites()).toEqual([{ route: `POST /tasks/${kurtiCutting.id}/skip`, body: {} }]));
  });

  test('shows the front desk a read-only task sheet', async () => {
    await renderApp('/production', { member: buildMember('frontdesk'), records: teamRecords });

    await pressControl('button', /^Kurti/);

    expect(screen.getByText('Imran Shaikh')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Mark done|Skip this stage|Due date/ })).toBeNull();
  });
});

describe('task lists', () => {
  test('separates the tasks of a tailor from the unassigned ones', async () => {
    await renderApp('/tasks', { member: tailor, records });
    expect(screen.getByText('Kurti · #143')).toBeVisible();
    expect(screen.queryByText('Blouse · #142')).toBeNull();

    await pressControl('radio', 'Unassigned');

    expect(screen.getAllByText('Blouse · #142')).toHaveLength(5);
    expect(screen.queryByText('Kurti · #143')).toBeNull();
  });

  test.each(['ready', 'delivered', 'cancelled'] as const)('omits the tasks of a %s order', async (status) => {
    await renderApp('/tasks', { member: tailor, records: { ...records, orders: [{ ...kurti, status }] } });

    expect(screen.getByText('Nothing to do')).toBeVisible();
  });

  test('shows a manager the overdue tasks of colleagues under filter=today', async () => {
    await renderApp('/tasks?filter=today', { member: buildMember('manager'), records: teamRecords });

    expect(within(screen.getByLabelText('Cutting · Kurti · #143')).getByText('Imran Shaikh')).toBeVisible();
    expect(screen.queryByText('Blouse · #142')).toBeNull();
  });

  test('opens from Home as many tasks as its "Tasks due today" figure counts', async () => {
    const laterTask = buildTask(kurti, 'stitching', { assigneeId: tailor.id, dueDate: '2999-01-01' });
    await renderApp('/', { member: tailor, records: { ...records, tasks: [kurtiCutting, laterTask] } });

    await pressControl('button', 'Tasks due today: 1');

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
    expect(screen.getAllByRole('button', { name: 'Mark done' })).toHaveLength(1);
  });

  test('ignores the second half of a double tap on Start', async () => {
    const task = { ...kurtiCutting, status: 'todo' as const };
    const { device } = await renderApp('/tasks', { member: tailor, records: { ...records, tasks: [task] } });
    await act(async () => device.setOnline(false));

    await pressControl('button', 'Start');
    await pressControl('button', 'Mark done');
    expect(screen.queryByText('Nothing to do')).toBeNull();

    await advanceTime(500);
    await pressControl('button', 'Mark done');
    expect(screen.getByText('Nothing to do')).toBeVisible();
  });

  test('shows on the card why the server refused a change', async () => {
    const { api } = await renderApp('/tasks', { member: tailor, records });
    api.setResponse(`POST /tasks/${kurtiCutting.id}/complete`, buildErrorResponse(409, 'invalid_status'));

    await pressControl('button', 'Mark done');

    expect(await screen.findByText('Not saved: Task done')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Fix or discard' })).toBeVisible();
  });

  test('withdraws the confirmation and its Undo when the server refuses', async () => {
    const { api } = await renderApp('/tasks', { member: tailor, records });
    const refusal = buildErrorResponse(409, 'invalid_status');
    api.setResponse(
      `POST /tasks/${kurtiCutting.id}/complete`,
      () => new Promise((resolve) => setTimeout(resolve, 1000, refusal)),
    );
    await pressControl('button', 'Mark done');
    await screen.findByRole('button', { name: 'Undo' });

    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('restores a started task on Undo', async () => {
    const { api } = await renderApp('/tasks', { member: tailor, records });

    await pressControl('button', 'Mark done');
    await pressControl('button', 'Undo');

    await waitFor(() =>
      expect(api.listWrites().map(({ route }) => route)).toEqual([
        `POST /tasks/${kurtiCutting.id}/complete`,
        `POST /tasks/${kurtiCutting.id}/reopen`,
        `POST /tasks/${kurtiCutting.id}/start`,
      ]),
    );
  });
});
