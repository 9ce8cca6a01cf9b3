import { Type } from 'typebox';
import { Id } from '../../domain/shapes/basics.js';
import { NotificationPage } from '../../domain/shapes/notifications.js';
import { callerOf } from '../http/caller.js';
import { PageToken } from '../http/shapes.js';
import { listNotifications, markRead } from './inbox.js';

/** @type {import('../http/shapes.js').Routes} */
export function notificationRoutes(app, context) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'Your notifications, newest first',
        querystring: Type.Object({ page: PageToken }),
        response: { 200: NotificationPage },
      },
    },
    (request) => listNotifications(context, callerOf(request).id, request.query.page),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark some notifications read, or all of them',
        body: Type.Object({ ids: Type.Optional(Type.Array(Id, { maxItems: 200 })) }),
        response: { 200: Type.Pick(NotificationPage, ['unreadCount']) },
      },
    },
    (request) => markRead(context, callerOf(request).id, request.body.ids),
  );
}
