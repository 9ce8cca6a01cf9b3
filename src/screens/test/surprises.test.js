// Answers that the app was not written for.
import { SECOND } from '../../../domain/time.js';
import { expectingErrors, wait } from '../../../testkit/jest/device';
import { network } from '../../../testkit/jest/network';
import { phone } from '../../../testkit/jest/phone';
import { world } from '../../../testkit/jest/world';
import { overrideSettings } from '../../redux/device/test/overrideSettings';
import { appVersion } from '../../redux/device/settings';

test.each([
  ['an empty 200', '', "You're offline."],
  ['a page', '<html>Join our Wi-Fi</html>', "You're offline."],
  ['an object of its own', '{"portal":true}', "This couldn't be refreshed."],
])('a Wi-Fi portal that answers with %s stops nothing', async (_name, text, words) => {
  const user = await world.user();
  await world.addCard(user, { player: 'Hank Aaron' });
  await phone.launchAs(user);
  await wait(SECOND);
  network.meetPortal(text);
  await phone.launch();
  await phone.goTo('My Cards');
  phone.sees('Hank Aaron', words);

  network.goOnline();
  await world.addCard(user, { player: 'Willie Mays' });
  await phone.tap('Retry');
  phone.sees('Willie Mays');
});

const CODES = /"(status|state|kind|custody|endReason|hubStep|topic|cause)":"\w+"/g;
const withNewCodes = (text) =>
  text
    .replace(CODES, '"$1":"something_new"')
    .replaceAll('"remedies":[]', '"remedies":["something_new"]');

test('statuses and kinds from a later server are shown plainly', async () => {
  const { a, b, operator, trade } = await world.tradeAt('completed');
  const ticket = await b.post('/tickets', { topic: 'trade', tradeId: trade.id, body: 'Hello' });
  network.rewriteReplies(withNewCodes);
  await phone.launchAs(b);
  await phone.goTo('Trades');
  await phone.goTo('Closed');
  phone.sees('Something new');
  await phone.tapText(a.name);
  phone.sees(`Your trade with ${a.name}`, 'Timeline');
  await phone.open('notifications');
  phone.sees('There is an update.');
  await phone.open(`support/${ticket.id}`);
  phone.sees('Something new question');

  await phone.signOut();
  await phone.launchAs(operator);
  await phone.open(`hub/${trade.id}`);
  phone.sees('Something new', 'Timeline');
  phone.seesNo("This couldn't be shown");
});

test('a screen that throws takes nothing else with it', async () => {
  const user = await world.user();
  await world.addCard(user, { player: 'Hank Aaron' });
  network.rewriteReplies((text) => text.replace('"player":"Hank Aaron"', '"player":{}'));
  await expectingErrors(async () => {
    await phone.launchAs(user);
    await phone.goTo('My Cards');
  });
  phone.sees("This couldn't be shown");
  await phone.goTo('Profile');
  phone.sees(user.name);
});

test('an app that the server finds too old says to update, and stays signed in', async () => {
  const version = appVersion;
  await phone.launchAs(await world.user());
  overrideSettings({ appVersion: '0.0.9' });
  try {
    await phone.launch();
    phone.sees('Update SlabTrade');
  } finally {
    overrideSettings({ appVersion: version });
  }
  await phone.launch();
  phone.isOnTab('Feed');
});
