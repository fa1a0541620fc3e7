import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { NativeModules } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera } from 'react-native-image-picker';
import { mockAndroidPlatform } from '../../test/mockAndroidPlatform';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn(), saveAsset: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({ fs: { unlink: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

const ANDROID_ASSET_ID = 'content://media/external/images/media/42';

// The adapter looks up its Turbo Module when it is loaded.
NativeModules.NativeCameraAccess = { requestAccess: jest.fn(async () => true) };
const { createNativePhotoLibrary } = require('./createNativePhotoLibrary');

const { capturePhoto, getImageUri, listPhotos } = createNativePhotoLibrary();

function buildEdge(uri, instant = '2027-01-08T07:00:00.999Z') {
  return {
    node: { timestamp: Date.parse(instant) / 1000, image: { uri, width: 3024, height: 4032 } },
  };
}

/** Applies the time bounds as iOS does: truncated to seconds, with an exclusive lower bound. */
function mockLibrary(edges, pageInfo = { has_next_page: false }) {
  CameraRoll.getPhotos.mockImplementation(async ({ fromTime = 0, toTime = Infinity }) => ({
    edges: edges.filter(
      ({ node }) =>
        node.timestamp > Math.floor(fromTime / 1000) && node.timestamp <= Math.floor(toTime / 1000),
    ),
    page_info: pageInfo,
  }));
}

async function listAssetIds(takenWithin) {
  return (await listPhotos({ pageSize: 10, takenWithin })).photos.map(({ assetId }) => assetId);
}

describe('listPhotos', () => {
  it('truncates the capture time to seconds', async () => {
    mockLibrary([buildEdge('ph://A')]);

    expect((await listPhotos({ pageSize: 10 })).photos).toEqual([
      { assetId: 'ph://A', takenAt: '2027-01-08T07:00:00+00:00', width: 3024, height: 4032 },
    ]);
  });

  it('orders a page by capture time, newest first', async () => {
    mockLibrary([buildEdge('ph://old', '2020-01-01T00:00:00Z'), buildEdge('ph://new')]);

    expect(await listAssetIds()).toEqual(['ph://new', 'ph://old']);
  });

  it('omits a file that Android cannot decode', async () => {
    const image = { uri: ANDROID_ASSET_ID, width: -1, height: -1 };
    mockLibrary([{ node: { timestamp: 1_799_391_600, image } }]);

    expect(await listAssetIds()).toEqual([]);
  });

  it('treats the time range as half-open', async () => {
    mockLibrary([
      buildEdge('ph://end', '2027-01-09T00:00:00Z'),
      buildEdge('ph://last', '2027-01-08T23:59:59.900Z'),
      buildEdge('ph://start', '2027-01-08T00:00:00Z'),
      buildEdge('ph://earlier', '2027-01-07T23:59:59.900Z'),
    ]);
    const range = { startEpochMs: Date.UTC(2027, 0, 8), endEpochMs: Date.UTC(2027, 0, 9) };

    expect(await listAssetIds(range)).toEqual(['ph://last', 'ph://start']);
  });

  it.each([
    [true, 'ph://A'],
    [false, undefined],
  ])('with has_next_page %s returns the cursor %s', async (hasNextPage, expectedCursor) => {
    mockLibrary([buildEdge('ph://A')], { has_next_page: hasNextPage, end_cursor: 'ph://A' });

    expect((await listPhotos({ pageSize: 1 })).nextCursor).toBe(expectedCursor);
  });

  it('requests the page after the cursor', async () => {
    mockLibrary([]);

    await listPhotos({ pageSize: 60, cursor: '120' });

    expect(CameraRoll.getPhotos.mock.lastCall[0]).toMatchObject({ first: 60, after: '120' });
  });
});

describe('capturePhoto', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    // The camera reports the size of the sensor, before the rotation that the library applies.
    launchCamera.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/new%20photo.jpg', width: 4032, height: 3024 }],
    });
    CameraRoll.saveAsset.mockResolvedValue(buildEdge('ph://A'));
  });

  it('returns the reference that listPhotos later reports', async () => {
    const result = await capturePhoto();
    mockLibrary([buildEdge('ph://A')]);

    const { photos } = await listPhotos({ pageSize: 1 });

    expect(result).toEqual({ status: 'captured', photo: photos[0] });
  });

  it('does not open the camera while iOS denies access to it', async () => {
    NativeModules.NativeCameraAccess.requestAccess.mockResolvedValueOnce(false);

    expect(await capturePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('deletes the temporary file', async () => {
    await capturePhoto();

    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/tmp/new photo.jpg');
  });

  it('deletes the temporary file when saving fails', async () => {
    CameraRoll.saveAsset.mockRejectedValue(new Error('E_UNABLE_TO_SAVE'));

    await expect(capturePhoto()).rejects.toThrow('E_UNABLE_TO_SAVE');
    expect(BlobUtil.fs.unlink).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
  ])('reads the reply %j as %s', async (reply, expectedStatus) => {
    launchCamera.mockResolvedValue(reply);

    expect(await capturePhoto()).toEqual({ status: expectedStatus });
  });
});

describe('getImageUri', () => {
  it('accepts a Photos identifier on iOS', () => {
    expect(getImageUri('ph://A/L0/001')).toBe('ph://A/L0/001');
  });

  it('accepts a MediaStore URI on Android', () => {
    mockAndroidPlatform();

    expect(createNativePhotoLibrary().getImageUri(ANDROID_ASSET_ID)).toBe(ANDROID_ASSET_ID);
  });

  it.each([ANDROID_ASSET_ID, 'https://example.com/a.jpg', 'unmatched:ph://A'])(
    'refuses %s on iOS',
    (assetId) => {
      expect(getImageUri(assetId)).toBeUndefined();
    },
  );
});
