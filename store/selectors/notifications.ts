import { createSelector } from '@reduxjs/toolkit';

import { sortByKey } from '@/utils/collections';

import { selectAll } from './tables';

/** Newest first. */
export const selectNotifications = createSelector([selectAll.notifications], (notifications) =>
  sortByKey(notifications, (notification) => notification.createdAt, 'descending'),
);

export const selectUnreadNotifications = createSelector([selectNotifications], (notifications) =>
  notifications.filter((notification) => notification.readAt === null),
);
