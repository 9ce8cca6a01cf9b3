import { Linking } from 'react-native';
import { world } from '../../../testkit/jest/world';
import { phone, sheets } from '../../../testkit/jest/phone';

async function openAtHub({ operator, x }) {
  await phone.launchAs(operator);
  phone.isOnTab('Hub');
  await phone.search('Find a box', x.certNumber);
  await phone.tapText(/^Package codes/);
}

test('the hub receives, passes, ships out and completes a trade', async () => {
  const deal = await world.tradeAt('in_transit_to_hub');
  const { a, b, x, y } = deal;
  await openAtHub(deal);
  for (const { name } of [a, b]) {
    await phone.group(`From ${name}`).tap('Receive package');
    await phone.tap('Mark as received');
  }

  await phone.group(`Cert ${x.certNumber}`).tap("Open BGS's cert page");
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(x.certNumber));
  for (const { certNumber } of [x, y]) {
    phone.offersNo('Ship out');
    await phone.group(`Cert ${certNumber}`).tap('Pass');
  }

  await phone.tap('Ship out');
  phone.group(`To ${a.name}`).sees('12 Example Street', 'Insure for\n$300');
  for (const { name } of [a, b]) {
    await phone.group(`To ${name}`).type('Tracking number', (await world.newParcel()).tracking);
  }
  await phone.tap('Mark as shipped');
  await phone.tap('Confirm delivery');
  await phone.tap('Complete trade');
  phone.sees('Completed', `Payout to ${b.name}\n$80`);
  expect((await a.get('/cards')).items).toMatchObject([{ id: y.id }]);
});

test('failing a card needs a note, and its package is then shipped back', async () => {
  const deal = await world.tradeAt('authenticating');
  await openAtHub(deal);
  await phone.group(`Cert ${deal.y.certNumber}`).tap('Fail');
  await phone.tap('Fail card');
  phone.sees('Enter the reason.');
  await phone.type('Note', 'The label is a reprint.');
  await phone.tap('Fail card');
  phone.sees('Failed authentication', 'Ship returns');

  const { tracking } = await world.newParcel();
  await phone.group(`From ${deal.a.name}`).tap('Ship return');
  await phone.type('Tracking number', tracking);
  await phone.tap('Mark as shipped');
  phone.group(`From ${deal.a.name}`).sees('Shipped back', tracking);
});

test('a sheet asks before its text is lost, whether by the back button or by Close', async () => {
  await openAtHub(await world.tradeAt('awaiting_shipment'));
  await phone.tap('Cancel this trade');
  await phone.type('Reason', 'The carrier lost a box.');
  await phone.pressBack();
  phone.sees('Discard your changes?');
  await phone.pressBack();
  phone.holds('Reason', 'The carrier lost a box.');

  await phone.tap('Close');
  await phone.tap('Discard');
  expect(sheets()).toHaveLength(0);
  phone.sees('Awaiting shipment');
});
