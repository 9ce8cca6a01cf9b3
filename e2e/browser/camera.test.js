import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { pathTo } from '../../domain/paths.js';
import { cameraShowing } from '../../testkit/browser/camera.js';
import { inspect } from '../../testkit/browser/inspect.js';
import { useWorld } from '../../testkit/browser/world.js';
import { putPhoto } from '../../testkit/collections.js';
import { addCard, propose } from '../../testkit/trading.js';

const world = useWorld({
  browserFlags: await cameraShowing([
    { bcid: 'interleaved2of5', text: '12345678' },
    { bcid: 'qrcode', text: 'https://www.cgccards.com/certlookup/0012345626/' },
    { bcid: 'code128', text: '12345627' },
  ]),
});

/** A slab on a table, as a phone would store it: on its side, with a note of which way is up. */
async function photoOf(color) {
  const patch = (left, top, width, height, background) => ({
    left,
    top,
    input: { create: { width, height, channels: 3, background } },
  });
  const upright = await sharp(patch(0, 0, 1500, 2000, '#5b4636').input)
    .composite([
      patch(200, 100, 1100, 1800, '#cfd6df'),
      patch(260, 160, 980, 300, '#b3261e'),
      patch(284, 184, 932, 252, 'white'),
      patch(300, 540, 900, 1280, color),
      patch(600, 900, 300, 420, '#f2c9a0'),
    ])
    .png()
    .toBuffer();
  const buffer = await sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_0001.JPG', buffer };
}

test('Barcodes and a QR code are scanned one after another, and all are added', async () => {
  const ana = await world.phone(await world.user());
  await ana.visit('/app/cards/new');
  await ana.tap('Scan slabs');
  await ana.sheet.sees('PSA 12345678', 'CGC 0012345626', 'PSA 12345627', '3 scanned');
  await inspect(ana, 'scan');
  await ana.sheet.tap('Go on with 3 slabs');
  await ana.tap('Add 3 cards');
  await ana.sees('3 cards added.');
  await ana.tap('See my cards');
  await ana.sees('Ken Griffey Jr.', /^3 cards$/);
});

test('An owner adds two photos, a second user zooms in, and an offer keeps the photo that it was made with', async () => {
  const [owner, viewer] = [await world.user(), await world.user()];
  const card = await addCard(world, owner);
  const ana = await world.phone(owner);
  await ana.visit(pathTo('Card', { cardId: card.id }));
  await ana.tap('Add front photo');
  await ana.sheet.pickFile('Choose a photo', {
    name: 'notes.jpg',
    buffer: Buffer.from('Not a photo'),
  });
  await ana.sheet.sees('not a JPEG, PNG or WebP');
  await inspect(ana, 'photo-refused');
  await ana.goOffline();
  await ana.sheet.pickFile('Take a photo', await photoOf('#1f4e9c'));
  await ana.sheet.sees("You're offline");
  await ana.goOnline();
  await ana.sheet.tap('Send it again');
  await ana.sheetCloses();
  await ana.tap('Add back photo');
  await ana.sheet.pickFile('Choose a photo', await photoOf('#146a50'));
  await ana.find('button', 'Change back photo').waitFor();
  await ana.sheetCloses();
  await inspect(ana, 'card-photos');

  const ben = await world.phone(viewer);
  const { imageFront, imageBack } = await viewer.get(`/cards/${card.id}`);
  const shows = (address) =>
    ben.page.locator(`img[src="${address}"]`).last().waitFor({ state: 'attached' });
  await shows(imageFront.replace('large', 'small'));
  await inspect(ben, 'feed-photo');
  await ben.openRow('Cal Ripken');
  await ben.tap('Enlarge the photo');
  const widthPasses = (width) =>
    ben.page.waitForFunction(
      (least) =>
        document.querySelector('[aria-label$="of the slab"]').getBoundingClientRect().width > least,
      width,
    );
  for (const side of ['Front', 'Back']) {
    await ben.sheet.tap(side, 'tab');
    await ben.sheet.find('img', `The ${side.toLowerCase()} of the slab`).first().waitFor();
    await ben.sheet.tap('Zoom in');
    await widthPasses(770);
  }
  await shows(imageBack);
  await inspect(ben, 'photo-zoom');
  await ben.sheet.tap('Front', 'tab');
  await inspect(ben, 'photo');
  for (let tap = 0; tap < 2; tap++) await ben.page.touchscreen.tap(195, 400);
  await widthPasses(1500);

  const trade = await propose(viewer, owner, [], [card], 500, viewer);
  const present = (await putPhoto(owner, card, 'front', (await photoOf('#a32a31')).buffer))
    .imageFront;
  await ben.visit(pathTo('Trade', { tradeId: trade.id }));
  await ben.openRow('Cal Ripken');
  await shows(imageFront);
  assert.equal(await ben.page.locator(`img[src="${present}"]`).count(), 0);
  await inspect(ben, 'card-as-offered');
  await ben.tap('See it as it is now');
  await shows(present);
});
