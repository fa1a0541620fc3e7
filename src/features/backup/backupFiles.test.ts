import { createDecipheriv, pbkdf2Sync, webcrypto } from 'node:crypto';
import {
  createFakeFileServices,
  createPickedFile,
} from '../../../dev/fakes/createFakeFileServices';
import {
  buildBackup,
  buildBackupBytes,
  decryptBackupBytes,
  PASSPHRASE,
} from '../../../test/backup/backupBuilders';
import { buildWeighIn } from '../../../test/builders';
import type { PickedFile } from '../../services/FileStore';
import { encryptBackup } from './backupCipher';
import { pickBackupFile, writeBackupFile } from './backupFiles';

const BACKUP = buildBackup({ weighIns: [buildWeighIn({ note: 'A private note' })] });

// Key derivation is slow, so the tests that need any valid file share this one.
let backupBytes: Uint8Array;
beforeAll(async () => {
  backupBytes = await buildBackupBytes();
});

/** Follows docs/backup-format.md, and uses none of the app's code. */
function decryptFromSpecification(file: Buffer, passphrase: string) {
  const key = pbkdf2Sync(
    passphrase.normalize('NFKC'),
    file.subarray(16, 32),
    file.readUInt32BE(12),
    32,
    'sha256',
  );
  const decipher = createDecipheriv('aes-256-gcm', key, file.subarray(32, 44));
  decipher.setAAD(file.subarray(0, 44));
  decipher.setAuthTag(file.subarray(-16));
  const payload = Buffer.concat([decipher.update(file.subarray(44, -16)), decipher.final()]);
  return JSON.parse(payload.toString('utf8'));
}

function pickFile(bytes: Uint8Array, overrides: Partial<PickedFile> = {}) {
  const { fileStore } = createFakeFileServices();
  fileStore.state.pickedFile = { ...createPickedFile({ name: 'backup', bytes }), ...overrides };
  return pickBackupFile(fileStore);
}

function buildBytesWithHeaderValue(offset: number, value: number) {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUInt32BE(value, offset);
  return bytes;
}

describe('encryptBackup', () => {
  it('writes a file that node:crypto decrypts from the documented format', async () => {
    const passphrase = 'cafe\u0301 ｎｏｉｒ 🙂';
    const bytes = await encryptBackup(webcrypto, BACKUP, passphrase);

    expect(decryptFromSpecification(Buffer.from(bytes), passphrase)).toEqual(BACKUP);
  });

  it('writes the signature, format 1 and 200,000 iterations', () => {
    const file = Buffer.from(backupBytes);

    expect([file.toString('ascii', 0, 8), file.readUInt32BE(8), file.readUInt32BE(12)]).toEqual([
      'WJBACKUP',
      1,
      200_000,
    ]);
  });

  it.each([
    ['salt', 16, 32],
    ['nonce', 32, 44],
  ])('uses a new %s for each file', async (_, startOffset, endOffset) => {
    const bytes = await buildBackupBytes();

    expect(bytes.slice(startOffset, endOffset)).not.toEqual(
      backupBytes.slice(startOffset, endOffset),
    );
  });
});

describe('decryptBackup', () => {
  it('accepts another Unicode form of the passphrase', async () => {
    const bytes = await encryptBackup(webcrypto, BACKUP, 'caf\u00e9 noir');

    expect(await decryptBackupBytes(bytes, 'cafe\u0301 noir')).toEqual(BACKUP);
  });

  it('rejects a wrong passphrase', async () => {
    await expect(decryptBackupBytes(backupBytes, 'another one')).rejects.toMatchObject({
      code: 'decryptionFailed',
    });
  });

  it.each([
    ['iteration count', 15],
    ['salt', 16],
    ['nonce', 43],
    ['ciphertext', 100],
    ['tag', -1],
  ])('rejects an altered byte in the %s', async (_, offset) => {
    const bytes = backupBytes.slice();
    bytes.subarray(offset)[0] += 1;

    await expect(decryptBackupBytes(bytes)).rejects.toMatchObject({ code: 'decryptionFailed' });
  });
});

describe('writeBackupFile', () => {
  it('leaves only the encrypted file in the cache', async () => {
    const { fileStore } = createFakeFileServices();

    await writeBackupFile({ crypto: webcrypto, fileStore }, BACKUP, PASSPHRASE);

    const texts = [...fileStore.state.cachedFilesByUri.values()].map(({ bytes }) =>
      Buffer.from(bytes).toString(),
    );
    expect(texts).toEqual([expect.not.stringMatching(/private note|weighIns|lantern/)]);
  });

  it('rejects when the file reads back incomplete', async () => {
    const { fileStore } = createFakeFileServices();
    const readCacheFile = async (file) => (await fileStore.readCacheFile(file)).slice(0, -1);

    await expect(
      writeBackupFile(
        { crypto: webcrypto, fileStore: { ...fileStore, readCacheFile } },
        BACKUP,
        PASSPHRASE,
      ),
    ).rejects.toMatchObject({ code: 'decryptionFailed' });
  });

  it('rejects a file that is too large to restore', async () => {
    const readCacheFile = async () => new Uint8Array(200_000_001);
    const fileStore = { ...createFakeFileServices().fileStore, readCacheFile };

    await expect(
      writeBackupFile({ crypto: webcrypto, fileStore }, BACKUP, PASSPHRASE),
    ).rejects.toMatchObject({ code: 'oversizedFile' });
  });
});

describe('pickBackupFile', () => {
  it.each([
    ['', 'emptyFile'],
    ['Date,Weight\n2027-01-08,80', 'unknownFileType'],
    ['WJBACKUP\0\0\0\x01', 'truncatedFile'],
  ])('rejects the content %j as %s', async (text, code) => {
    await expect(pickFile(Buffer.from(text))).rejects.toMatchObject({ code });
  });

  it('rejects format 2', async () => {
    await expect(pickFile(buildBytesWithHeaderValue(8, 2))).rejects.toMatchObject({
      code: 'newerFormat',
    });
  });

  it.each([0, 5_000_001, 4_294_967_295])('rejects %d iterations', async (iterationCount) => {
    await expect(pickFile(buildBytesWithHeaderValue(12, iterationCount))).rejects.toMatchObject({
      code: 'invalidIterationCount',
    });
  });

  it('accepts 5,000,000 iterations', async () => {
    const { envelope } = await pickFile(buildBytesWithHeaderValue(12, 5_000_000));

    expect(envelope.iterationCount).toBe(5_000_000);
  });

  it('rejects a file over 200 MB without reading it', async () => {
    const readBytes = () => Promise.reject(new Error('readBytes must not be called'));

    await expect(
      pickFile(new Uint8Array(), { sizeBytes: 200_000_001, readBytes }),
    ).rejects.toMatchObject({ code: 'oversizedFile' });
  });

  it('rejects a file of another kind after reading only 60 bytes', async () => {
    const readBytes = jest.fn(async (maxByteCount) => new Uint8Array(maxByteCount));

    await expect(
      pickFile(new Uint8Array(), { sizeBytes: 150_000_000, readBytes }),
    ).rejects.toMatchObject({ code: 'unknownFileType' });

    expect(readBytes.mock.calls).toEqual([[60]]);
  });

  it('accepts a file of 200 MB', async () => {
    expect(await pickFile(backupBytes, { sizeBytes: 200_000_000 })).toMatchObject({
      name: 'backup',
    });
  });
});
