import { Refusal } from '../../domain/refusal.js';
import { NoContent } from '../http/shapes.js';
import { idsInEvent } from '../providers/paypalReplies.js';
import { orRefuse } from '../providers/unavailable.js';
import { paypalUnreachable } from './payments.js';
import { jobsAbout, runSoon } from './prompts.js';

/** @type {import('../http/shapes.js').Routes} */
export function webhookRoutes(app, context) {
  const webhookId = context.settings.paypalWebhookId;
  if (!webhookId) return;

  app.register(async (scope) => {
    // The signature is over the bytes as they were sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
      done(null, body),
    );
    const schema = { summary: 'Where PayPal sends its events', response: { 204: NoContent } };
    scope.post('/paypal/webhook', { config: { public: true }, schema }, async (request, reply) => {
      const event = String(request.body);
      // An event about nothing of ours costs no call to PayPal.
      const jobs = await jobsAbout(context, idsInEvent(event));
      if (jobs.length > 0) {
        const check = context.providers.paypal.verifyEvent({
          webhookId,
          headers: request.headers,
          event,
        });
        if (!(await orRefuse(check, paypalUnreachable()))) {
          throw new Refusal('forbidden', 'PayPal did not send this.');
        }
        await runSoon(context, jobs);
      }
      return reply.code(204).send(null);
    });
  });
}
