import { createTestAccount, STAFF_ACCOUNT } from '@/testing/testAccount';

import { deleteOrphanedImages, saveImages } from './imageStorage';

describe('deleteOrphanedImages', () => {
  test('deletes a file that no receipt names', async () => {
    const { database, imageFiles } = createTestAccount();
    await imageFiles.writeFile('orphan.jpg', 'file:///cache/photo.jpg');

    await deleteOrphanedImages(database, imageFiles);

    expect(imageFiles.files.size).toBe(0);
  });

  test('keeps the files of every account', async () => {
    const { database, imageFiles, addReceipt } = createTestAccount();
    await addReceipt();
    await createTestAccount({ account: STAFF_ACCOUNT, database, imageFiles }).addReceipt();

    await deleteOrphanedImages(database, imageFiles);

    expect(imageFiles.files.size).toBe(8);
  });

  test('keeps a file whose row is not committed yet', async () => {
    const { database, imageFiles } = createTestAccount();

    await saveImages(imageFiles, { upload: 'file:///cache/photo.jpg' }, () =>
      deleteOrphanedImages(database, imageFiles),
    );

    expect(imageFiles.files.size).toBe(1);
  });
});
