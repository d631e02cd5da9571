import { buildClient, buildMember, buildOrder, buildTask } from '@/tests/records';

import { buildTailorMessage, findDefaultRecipient } from './tailorMessage';

const order = buildOrder(buildClient(), { deadline: '2027-01-14' });

describe('buildTailorMessage', () => {
  test('lists the garment, deadline, open alterations, measurements and notes', () => {
    const tasks = [
      buildTask(order, 'cutting', { status: 'done', note: 'Recut the back' }),
      buildTask(order, 'stitching', { note: 'The sleeve is tight' }),
    ];

    const message = buildTailorMessage(
      { ...order, designNotes: 'Boat neck' },
      { unit: 'in', values: { bust: 36.5, 'upper chest': 34 }, notes: 'Left shoulder is lower' },
      tasks,
    );

    expect(message.split('\n\n')).toEqual([
      'Blouse · #142\nDue Thu, 14 Jan',
      'Alteration (Stitching)\nThe sleeve is tight',
      'Measurements (inches)\nBust: 36½\nUpper chest: 34\nLeft shoulder is lower',
      'Design notes\nBoat neck',
    ]);
  });

  test('omits the sections that the order lacks', () => {
    expect(buildTailorMessage(order, undefined, [])).toBe('Blouse · #142\nDue Thu, 14 Jan');
  });
});

describe('findDefaultRecipient', () => {
  const manager = buildMember('manager');
  const imran = buildMember('tailor', { name: 'Imran' });
  const farida = buildMember('tailor', { name: 'Farida' });

  test('prefers the tailor of the first open stage', () => {
    const tasks = [
      buildTask(order, 'sourcing', { assigneeId: manager.id }),
      buildTask(order, 'cutting', { assigneeId: imran.id, status: 'done' }),
      buildTask(order, 'stitching', { assigneeId: farida.id }),
    ];
    expect(findDefaultRecipient([imran, farida, manager], tasks)).toBe(farida);
  });

  test('returns the only tailor for an unassigned order', () => {
    expect(findDefaultRecipient([imran, manager], [])).toBe(imran);
  });

  test('returns undefined for an unassigned order with several tailors', () => {
    expect(findDefaultRecipient([imran, farida], [])).toBeUndefined();
  });
});
