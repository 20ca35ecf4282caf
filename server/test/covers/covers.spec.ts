import sharp from 'sharp';
import {createTitle} from '../support/factories.js';
import {createClient, createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner, title;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  title = await createTitle(owner);
});

function createImage(width = 1600, height = 2400) {
  return sharp({create: {width, height, channels: 3, background: 'navy'}});
}

function uploadCover(bytes) {
  return owner.put(`/titles/${title.id}/cover`).attach('file', bytes, 'cover.jpg');
}

async function getImageMetadata(coverId, size) {
  const response = await createClient(server).get(`/covers/${coverId}/${size}`).expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

describe('cover pictures', () => {
  it('serves an upload as JPEG in two sizes', async () => {
    const {body} = await uploadCover(await createImage(1600, 2400).png().toBuffer()).expect(200);

    expect(await getImageMetadata(body.coverId, 'small')).toMatchObject({format: 'jpeg', width: 240, height: 360});
    expect(await getImageMetadata(body.coverId, 'large')).toMatchObject({format: 'jpeg', width: 800, height: 1200});
  });

  it("turns a photo upright and drops the camera's metadata", async () => {
    const photo = await createImage(300, 200).withMetadata({orientation: 6}).jpeg().toBuffer();

    const {body} = await uploadCover(photo);

    const {width, height, exif} = await getImageMetadata(body.coverId, 'large');
    expect({width, height, exif}).toEqual({width: 200, height: 300, exif: undefined});
  });

  it('sends the new cover to the tills', async () => {
    const {body: before} = await owner.get('/catalogue/changes');

    const {body} = await uploadCover(await createImage().jpeg().toBuffer());

    const {body: changes} = await owner.get(`/catalogue/changes?cursor=${before.cursor}`);
    expect(changes.items).toMatchObject([{id: title.id, coverId: body.coverId}]);
  });

  it("names the picture in a stocktake's counted titles", async () => {
    const {body} = await uploadCover(await createImage().jpeg().toBuffer());
    const {body: stocktake} = await owner.post('/stocktakes', {clientId: crypto.randomUUID()});
    const path = `/stocktakes/${stocktake.id}/counts`;

    await owner.post(path, {counts: [{clientId: crypto.randomUUID(), titleId: title.id, qty: 1}]}).expect(200);

    expect((await owner.get(path)).body.items).toMatchObject([{id: title.id, coverId: body.coverId}]);
  });

  it('stops serving a removed picture', async () => {
    const {body} = await uploadCover(await createImage().jpeg().toBuffer());

    await owner.delete(`/titles/${title.id}/cover`).expect(200);

    await owner.get(`/covers/${body.coverId}/small`).expect(404);
  });

  it("does not serve a picture by its title's id", async () => {
    await uploadCover(await createImage().jpeg().toBuffer());

    await createClient(server).get(`/covers/${title.id}/small`).expect(404);
  });

  it.each([
    ['text', async () => Buffer.from('not a picture')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 2000)],
  ])('refuses %s', async (_description, createBytes) => {
    const response = await uploadCover(await createBytes());

    expect(response.body).toMatchObject({statusCode: 400, code: 'INVALID_IMAGE'});
  });

  it('refuses a file over 15 MB', async () => {
    await uploadCover(Buffer.alloc(15 * 1024 * 1024 + 1)).expect(413);
  });

  it('refuses a request without a file', async () => {
    await owner.put(`/titles/${title.id}/cover`, {}).expect(400);
  });
});
