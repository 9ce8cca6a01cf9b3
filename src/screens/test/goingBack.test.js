import { BackHandler, Platform } from 'react-native';
import { settle } from '../../../testkit/jest/device';
import { network } from '../../../testkit/jest/network';
import { world } from '../../../testkit/jest/world';
import { phone, sheets } from '../../../testkit/jest/phone';

async function startTicket() {
  await phone.launchAs(await world.user());
  await phone.goTo('Profile');
  await phone.tapText('Support');
  await phone.tap('New ticket');
}

describe("Android's back button", () => {
  let platform;
  let exitApp;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    exitApp = jest.spyOn(BackHandler, 'exitApp').mockReset();
  });
  afterEach(() => platform.restore());

  test("leaves a screen, then Home's tab, and only then the app", async () => {
    await phone.launchAs(await world.user());
    await phone.goTo('My Cards');
    await phone.tap('Add card');
    await phone.pressBack();
    phone.isOnTab('My Cards');
    await phone.pressBack();
    phone.isOnTab('Feed');
    expect(exitApp).not.toHaveBeenCalled();
    await phone.pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('closes a sheet and nothing else, but not in mid-request', async () => {
    const { a, b } = await world.tradeAt('proposed');
    await phone.launchAs(b);
    await phone.openTrade('Incoming', a);
    await phone.tap('Decline');
    await phone.pressBack();
    phone.sees('Your move', 'Timeline');

    await phone.tap('Decline');
    const release = network.holdNextReply('POST /offers/');
    await phone.tap('Decline offer');
    await phone.pressBack();
    expect(sheets()).toHaveLength(1);
    await settle(release);
    phone.sees('The offer was declined.');
  });

  test('asks before typed text is lost', async () => {
    await startTicket();
    await phone.type('Message', 'A long story');
    await phone.pressBack();
    phone.sees('Discard your changes?');
    await phone.pressBack();
    phone.holds('Message', 'A long story');

    await phone.pressBack();
    await phone.tap('Discard');
    phone.sees('No tickets');
    expect(exitApp).not.toHaveBeenCalled();
  });
});

test("iOS's swipe leaves an untouched form, and asks before typed text is lost", async () => {
  await startTicket();
  expect(await phone.swipeBack()).toBe('left');
  await phone.tap('New ticket');
  await phone.type('Message', 'A long story');
  expect(await phone.swipeBack()).toBe('held');
  await phone.tap('Keep editing');
  phone.holds('Message', 'A long story');

  await phone.swipeBack();
  await phone.tap('Discard');
  phone.sees('No tickets');
});
