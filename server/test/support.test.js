import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { allPages, refused } from '../../testkit/client.js';
import { addCard, tradeAt } from '../../testkit/trading.js';
import { useWorld } from '../../testkit/world.js';

const world = useWorld();

const open = (user, more, headers) =>
  user.post('/tickets', { topic: 'other', body: 'Help', ...more }, headers);
const say = (user, ticket, body, headers) =>
  user.post(`/tickets/${ticket.id}/messages`, { body }, headers);
const dispute = (user, { grader, certNumber }) =>
  open(user, { topic: 'account', grader, certNumber });
const latestNotice = async (user) => (await user.get('/notifications')).items[0];

test('a reply from support answers a ticket, a reply from its author opens it again, and a close ends it', async () => {
  const agent = await world.user({ role: 'support' });
  const { a, trade } = await tradeAt(world, 'proposed');
  const ticket = await open(a, {
    topic: 'trade',
    tradeId: trade.id,
    body: ' Line one\r\n<b>two</b> ',
  });
  assert.equal((await latestNotice(agent)).ticketId, ticket.id);
  assert.equal((await agent.get(`/trades/${trade.id}`)).status, 'proposed');
  await say(agent, ticket, 'On it.');
  const answered = await a.get(`/tickets/${ticket.id}`);
  assert.equal(answered.status, 'answered');
  assert.deepEqual(
    answered.messages.map((message) => [message.fromStaff, message.body]),
    [
      [false, 'Line one\n<b>two</b>'],
      [true, 'On it.'],
    ],
  );
  assert.equal((await latestNotice(a)).kind, 'ticket_answered');
  assert.equal((await say(a, ticket, 'Thanks')).status, 'open');
  assert.deepEqual((await agent.post(`/tickets/${ticket.id}/close`)).actions, []);
  await refused(say(a, ticket, 'One more thing'), 'wrong_state');
});

test('the inbox has open tickets first, longest wait first', async () => {
  const [ana, agent] = [await world.user(), await world.user({ role: 'support' })];
  const [first, second, third] = [await open(ana), await open(ana), await open(ana)];
  await say(agent, first, 'Done');
  await say(ana, second, 'Anyone there?');
  const inbox = (await allPages(agent, '/tickets')).filter((ticket) => ticket.userId === ana.id);
  assert.deepEqual(
    inbox.map((ticket) => ticket.id),
    [second.id, third.id, first.id],
  );
});

test('a bad ticket is refused beside its field', async () => {
  const ana = await world.user();
  await refused(open(ana, { body: ' \n' }), 'invalid', 'body');
  await refused(open(ana, { body: 'x'.repeat(2001) }), 'invalid', 'body');
  await refused(open(ana, { topic: 'gossip' }), 'invalid', 'topic');
  await refused(open(ana, { grader: 'PSA' }), 'invalid', 'certNumber');
  await refused(open(ana, { tradeId: (await tradeAt(world, 'proposed')).trade.id }), 'not_found');
  assert.equal((await open(ana, { body: '⚾'.repeat(2000) })).status, 'open');
});

test('a repeated ticket or message makes no second one', async () => {
  const [ana, key] = [await world.user(), { 'idempotency-key': 'draft' }];
  const ticket = await open(ana, {}, key);
  assert.equal((await open(ana, {}, key)).id, ticket.id);
  await say(ana, ticket, 'Again', key);
  assert.equal((await say(ana, ticket, 'Again', key)).messages.length, 2);
});

test('staff release a disputed cert from its ticket, and its holder is told', async () => {
  const { b, y, read } = await tradeAt(world, 'proposed');
  const [owner, agent] = [await world.user(), await world.user({ role: 'support' })];
  const ticket = await dispute(owner, y);
  assert.equal(ticket.disputedCard, null);
  assert.equal((await agent.get(`/tickets/${ticket.id}`)).disputedCard.ownerName, 'Ben');
  const other = await addCard(world, b);
  await refused(agent.post(`/cards/${other.id}/release`, { ticketId: ticket.id }), 'wrong_state');
  await agent.post(`/cards/${y.id}/release`, { ticketId: ticket.id });
  const notice = await latestNotice(b);
  assert.deepEqual(
    [notice.kind, notice.subject, notice.ticketId],
    ['card_released', `BGS ${y.certNumber}`, null],
  );
  assert.equal((await read()).status, 'withdrawn');
  assert.equal(
    (await owner.post('/cards', { grader: y.grader, certNumber: y.certNumber })).ownerId,
    owner.id,
  );
  const recorded = await world.context.db
    .selectFrom('staffActions')
    .select('staffId')
    .where('cardId', '=', y.id)
    .execute();
  assert.deepEqual(recorded, [{ staffId: agent.id }]);
});

test('a released cert is kept 7 days for its claimant, who is told, and a ticket releases once', async () => {
  const [holder, claimant, agent] = [
    await world.user(),
    await world.user(),
    await world.user({ role: 'support' }),
  ];
  const [claimed, unclaimed] = [await addCard(world, holder), await addCard(world, holder)];
  const register = (user, { grader, certNumber }) => user.post('/cards', { grader, certNumber });
  const release = (card, ticket) =>
    agent.post(`/cards/${card.id}/release`, { ticketId: ticket.id });
  await release(unclaimed, await dispute(claimant, unclaimed));
  const ticket = await release(claimed, await dispute(claimant, claimed));

  const notice = await latestNotice(claimant);
  assert.deepEqual([notice.kind, notice.ticketId], ['cert_released', ticket.id]);
  const { messages, status } = await claimant.get(`/tickets/${ticket.id}`);
  assert.match(messages.at(-1).body, /has been released. It is kept for you for 7 days/);
  assert.equal(status, 'answered');

  await world.advance(7 * DAY - 1);
  await refused(register(holder, claimed), 'cert_taken');
  await refused(holder.get(`/certs/BGS/00${claimed.certNumber}`), 'cert_taken');
  const card = await register(claimant, claimed);
  assert.ok(!(await agent.get(`/tickets/${ticket.id}`)).actions.includes('release'));
  await refused(release(card, ticket), 'wrong_state');
  await refused(release(card, await dispute(claimant, card)), 'forbidden');
  await world.advance(1);
  assert.equal((await register(holder, unclaimed)).ownerId, holder.id);
});

test('a locked card cannot be released', async () => {
  const { y, operator } = await tradeAt(world, 'awaiting_payment');
  const ticket = await dispute(await world.user(), y);
  await refused(operator.post(`/cards/${y.id}/release`, { ticketId: ticket.id }), 'card_locked');
});

test('an operator sees no ticket that is about neither a trade nor a cert', async () => {
  const [ticket, operator] = [
    await open(await world.user()),
    await world.user({ role: 'operator' }),
  ];
  await refused(operator.get(`/tickets/${ticket.id}`), 'not_found');
});
