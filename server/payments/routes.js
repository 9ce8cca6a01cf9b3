import { Type } from 'typebox';
import { callerOf, OPERATORS } from '../http/caller.js';
import { choiceOf, Id, IdParams, OptionalText, Text } from '../http/shapes.js';
import { commandRoutes } from '../trades/commandRoute.js';
import { shipOut } from '../trades/parcels.js';
import { PARCEL } from '../trades/shapes.js';
import { captureOnReturn } from './capture.js';
import { requireCapturesStand, settleTransfer } from './hubMoney.js';
import { startPayment } from './pay.js';

const Approval = Type.Object({
  providerOrderId: Text,
  approvalUrl: Text,
  returnUrl: Text,
  cancelUrl: Text,
});
const Packages = Type.Array(Type.Object({ partyId: Id, ...PARCEL }), { maxItems: 2 });
const Remedy = choiceOf(/** @type {const} */ (['retry', 'settled_outside']));

/** @type {import('../http/shapes.js').Routes} */
export function paymentRoutes(app, context) {
  app.post(
    '/trades/:id/pay',
    {
      config: { limit: 'message' },
      schema: {
        summary: 'Make a PayPal order for your cash and fee',
        params: IdParams,
        response: { 200: Approval },
      },
    },
    (request) => startPayment(context, callerOf(request), request.params.id),
  );

  const post = commandRoutes(app, context);
  post(
    '/trades/:id/capture',
    { summary: 'Capture your order, if you approved it', access: { limit: 'message' } },
    (actor, _body, id) => captureOnReturn(context, actor, id),
  );
  post(
    '/trades/:id/ship-out',
    {
      summary: 'Ship every parcel, if the payments still stand',
      access: OPERATORS,
      body: { packages: Packages },
    },
    async (actor, { packages }, id) => {
      await requireCapturesStand(context, actor, id);
      return shipOut(context, actor, id, packages);
    },
  );
  post(
    '/trades/:id/settle',
    {
      summary: 'Retry stuck money, or record how it was settled',
      access: OPERATORS,
      body: { transferId: Id, remedy: Remedy, note: OptionalText },
    },
    (actor, body, id) => settleTransfer(context, actor, id, body),
  );
}
