import { Type } from 'typebox';
import { GROUP_OF_KIND } from '../../domain/notifications.js';
import { callerOf } from '../http/caller.js';
import { choiceOf, Id, nullable, pageOf, PageToken, Time } from '../http/shapes.js';
import { listNotifications, markRead } from './inbox.js';

const Notification = Type.Object({
  id: Id,
  kind: choiceOf(Object.keys(GROUP_OF_KIND)),
  tradeId: nullable(Id),
  ticketId: nullable(Id),
  subject: nullable(Type.String()),
  dueAt: nullable(Time),
  readAt: nullable(Time),
  unread: Type.Boolean(),
  createdAt: Time,
});
const unreadCount = Type.Integer();

/** @type {import('../http/shapes.js').Routes} */
export function notificationRoutes(app, context) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'Your notifications, newest first',
        querystring: Type.Object({ page: PageToken }),
        response: { 200: Type.Object({ ...pageOf(Notification).properties, unreadCount }) },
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
        response: { 200: Type.Object({ unreadCount }) },
      },
    },
    (request) => markRead(context, callerOf(request).id, request.body.ids),
  );
}
