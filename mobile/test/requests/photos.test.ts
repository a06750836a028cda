import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { prepareFile } from '@/device/pickers/prepare';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** A picture whose JPEG weighs `bytesPerPixel` at full quality. Gives the sizes saved, and what is not yet released. */
function stagePicture(size, bytesPerPixel) {
  const saved = [];
  const held = new Set();
  const holding = (resource) => (
    held.add(resource),
    Object.assign(resource, { release: () => held.delete(resource) })
  );
  const imageOf = ({ width, height }) =>
    holding({
      width,
      height,
      async saveAsync({ compress }) {
        const file = new File(Paths.cache, `${saved.push({ width, height })}.jpg`);
        file.write(new Uint8Array(Math.round(width * height * bytesPerPixel * compress)));
        return { uri: file.uri };
      },
    });
  ImageManipulator.manipulate.mockImplementation(() => {
    let current = size;
    const context = holding({
      resize: (next) => ((current = next), context),
      renderAsync: async () => imageOf(current),
    });
    return context;
  });
  return { saved, held };
}

const picked = (mediaType, bytes) => ({ uri: 'file:///picked', label: 'picked', mediaType, bytes });

test('a 14 MB photo is shrunk until it weighs about 1 MB, and no bitmap is left behind', async () => {
  const { saved, held } = stagePicture({ width: 6000, height: 8000 }, 0.45);
  const ready = await prepareFile(picked('image/jpeg', 14e6));
  expect(new File(ready.uri).size).toBeLessThanOrEqual(1.2e6);
  expect(saved).toHaveLength(2);
  expect(held.size).toBe(0);
});

test('a HEIC becomes a JPEG however small, and a long receipt keeps its width', async () => {
  const { saved } = stagePicture({ width: 800, height: 6000 }, 0.1);
  expect(await prepareFile(picked('image/heic', 30_000))).toMatchObject({ extension: 'jpg' });
  expect(saved).toEqual([{ width: 800, height: 6000 }]);
});

test('small photos, screenshots and PDFs go as they are', async () => {
  const files = [
    picked('image/jpeg', 1e6),
    picked('image/png', 3e6),
    picked('application/pdf', 10 * 2 ** 20),
  ];
  const ready = await Promise.all(files.map(prepareFile));
  expect(ready).toMatchObject(
    ['jpg', 'png', 'pdf'].map((extension) => ({ extension, uri: 'file:///picked' })),
  );
});

test('a picture that the platform cannot read is named as such', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('no decoder')),
    release() {},
  });
  expect(await prepareFile(picked('image/heic', 30_000))).toBe('unreadable');
});
