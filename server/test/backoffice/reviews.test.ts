import { expect, it } from 'vitest';
import { signIn } from '../support/api-client';
import { buildEdit, buildRecord } from '../support/records';
import { setUpBackoffice } from './set-up-backoffice';

const { server, curator } = await setUpBackoffice();

const getQueuePage = (query = '') => curator.getPage(`/backoffice/reviews${query}`);
const listAppReviews = () => server.guest.getJson('/reviews');

async function createReportedReview(notes = 'Buy followers here.') {
  const author = await signIn(server);
  const sake = buildRecord('sake');
  const tasting = buildRecord('tasting', { sakeId: sake.id, shared: true, notes });
  await author.syncRecords([sake, tasting]);
  const [{ id }] = await listAppReviews();
  await server.guest.sendRequest('POST', `/reviews/${id}/reports`);
  return {
    moderateReview: (action) => curator.postForm(`/backoffice/reviews/${id}/${action}`),
    unshareReview: () => author.syncRecords([buildEdit(tasting, { shared: false })]),
  };
}

it('lists a reported note as text', async () => {
  await createReportedReview('<script>alert(1)</script>');
  expect((await getQueuePage()).html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
});

it('searches the note and the sake name', async () => {
  await createReportedReview('Buy followers here.');
  await createReportedReview('Too sweet.');
  expect((await getQueuePage('?search=followers+正宗')).text).toMatch(/Reported 1 .*Buy followers/);
});

it('removes a hidden review from the app', async () => {
  const { moderateReview } = await createReportedReview();
  await moderateReview('hide');
  expect(await listAppReviews()).toEqual([]);
  expect((await getQueuePage()).text).toContain('Reported 0 Hidden 1');
});

it('returns an unhidden review to the app, not to the queue', async () => {
  const { moderateReview } = await createReportedReview();
  await moderateReview('hide');
  await moderateReview('unhide');
  expect(await listAppReviews()).toHaveLength(1);
  expect((await getQueuePage()).text).toContain('Reported 0 Hidden 0');
});

it('keeps a review in the app when its reports are dismissed', async () => {
  const { moderateReview } = await createReportedReview();
  await moderateReview('dismiss');
  expect(await listAppReviews()).toHaveLength(1);
  expect((await getQueuePage()).text).toContain('Reported 0 Hidden 0');
});

it('does not show a note that its author has un-shared', async () => {
  const { unshareReview } = await createReportedReview();
  await unshareReview();
  expect((await getQueuePage()).text).toContain('Reported 0 Hidden 0');
});
