import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';
import { prepareFile } from '@/device/pickers/prepare';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));

/** A picture whose file weighs `bytesPerPixel` at full quality. Gives what was saved, and what is not yet released. */
function stagePicture(size, bytesPerPixel, alpha = 1) {
  const saved = [];
  const held = new Set();
  function holding(resource) {
    held.add(resource);
    return Object.assign(resource, { release: () => held.delete(resource) });
  }
  const imageOf = ({ width, height }) =>
    holding({
      width,
      height,
      async saveAsync({ format, compress }) {
        const file = new File(Paths.cache, `${saved.length}.${format}`);
        file.write(new Uint8Array(Math.round(width * height * bytesPerPixel * compress)));
        if (format !== 'webp') return saved.push({ width, height, file }) && { uri: file.uri };
        // Both phones encode WebP with libwebp, as sharp does.
        const background = { r: 0, g: 0, b: 0, alpha };
        const webp = await sharp({ create: { width, height, channels: 4, background } })
          .webp()
          .toBuffer();
        return { uri: file.uri, base64: webp.toString('base64') };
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

test('a 14 MB photo is shrunk until it weighs about 1 MB, and no bitmap or heavier try is left behind', async () => {
  const { saved, held } = stagePicture({ width: 6000, height: 8000 }, 0.5);
  const ready = await prepareFile(picked('image/jpeg', 14e6));
  expect(new File(ready.uri).size).toBeLessThanOrEqual(1.2e6);
  expect(saved.map(({ file }) => file.exists)).toEqual([false, true]);
  expect(held.size).toBe(0);
});

test('a HEIC becomes a JPEG however small, and a long receipt keeps its width', async () => {
  const { saved } = stagePicture({ width: 800, height: 5000 }, 0.1);
  expect(await prepareFile(picked('image/heic', 30_000))).toMatchObject({ extension: 'jpg' });
  expect(saved).toMatchObject([{ width: 800, height: 5000 }]);
});

test.each([
  ['with no clear pixel becomes a JPEG', 1, 'jpg'],
  ['with a clear ground stays a PNG, since Android would paint it black', 0, 'png'],
])('a large PNG %s', async (_name, alpha, extension) => {
  const { saved, held } = stagePicture({ width: 3000, height: 4000 }, 0.1, alpha);
  expect(await prepareFile(picked('image/png', 3e6))).toMatchObject({ extension, uri: saved[0].file.uri });
  expect(held.size).toBe(0);
});

test('small photos, screenshots and PDFs go as they are', async () => {
  const files = [
    picked('image/jpeg', 1e6),
    picked('image/png', 1e6),
    picked('application/pdf', 10 * 2 ** 20),
  ];
  const ready = await Promise.all(files.map(prepareFile));
  expect(ready).toMatchObject(
    ['jpg', 'png', 'pdf'].map((extension) => ({ extension, uri: 'file:///picked' })),
  );
});

test('a picture that the platform cannot read is named as such, unless the server can take it as it is', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('no decoder')),
    release() {},
  });
  expect(await prepareFile(picked('image/heic', 30_000))).toBe('unreadable');
  expect(await prepareFile(picked('image/jpeg', 14e6))).toBe('unreadable');
  expect(await prepareFile(picked(null, 30_000))).toMatchObject({ extension: 'pdf' });
  expect(await prepareFile(picked('image/jpeg', 9e6))).toMatchObject({ uri: 'file:///picked' });
});
