import { ApiError } from '../../../src/api/apiError';
import { createHttpPortalSource } from '../../../src/api/httpPortalSource';

const read = (post) => createHttpPortalSource({ post }).read('campus', 'MoodleSession=1');

test('a reply of unknown shape is unreadable', async () => {
  await expect(read(async () => ({ data: { courses: [] } }))).rejects.toMatchObject({
    code: 'portal_unreadable',
  });
});

test("the portal's refusal is told apart from a gateway's with the same status", async () => {
  const refused = (refusal) => read(() => Promise.reject(new ApiError(refusal)));
  await expect(refused({ status: 502, code: 'portal_unreadable' })).rejects.toMatchObject({
    code: 'portal_unreadable',
  });
  await expect(refused({ status: 502 })).rejects.toBeInstanceOf(ApiError);
});
