import { createCipheriv, createHash, createHmac, randomBytes } from 'node:crypto';
import { CFB } from '@e965/xlsx';

const SPIN_COUNT = 1000;
const SEGMENT_LENGTH = 4096;
const NAMESPACE = 'http://schemas.microsoft.com/office/2006';

const hashBytes = (...parts) => createHash('sha512').update(Buffer.concat(parts)).digest();
const encodeIntegers = (...values) => Buffer.from(Uint32Array.from(values).buffer);

function encryptBytes(bytes, key, vector) {
  const cipher = createCipheriv('aes-256-cbc', key.subarray(0, 32), vector.subarray(0, 16)).setAutoPadding(false);
  return cipher.update(Buffer.concat([bytes], Math.ceil(bytes.length / 16) * 16));
}

/** Applies the agile encryption of MS-OFFCRYPTO, which Office uses for "Encrypt with Password". */
export function encryptOfficeFile(bytes, password) {
  const [salt, verifier, key, hmacKey] = [16, 16, 32, 64].map(length => randomBytes(length));
  let passwordHash = hashBytes(salt, Buffer.from(password, 'utf16le'));
  for (let index = 0; index < SPIN_COUNT; index++) passwordHash = hashBytes(encodeIntegers(index), passwordHash);
  const encryptWithPassword = (value, blockKey) =>
    encryptBytes(value, hashBytes(passwordHash, Buffer.from(blockKey, 'hex')), salt).toString('base64');
  const encryptWithKey = (value, blockKey) =>
    encryptBytes(value, key, hashBytes(salt, Buffer.from(blockKey, 'hex'))).toString('base64');

  const segments = Array.from({ length: Math.ceil(bytes.length / SEGMENT_LENGTH) }, (_, index) =>
    encryptBytes(
      bytes.subarray(index * SEGMENT_LENGTH, (index + 1) * SEGMENT_LENGTH),
      key,
      hashBytes(salt, encodeIntegers(index)),
    ),
  );
  const encryptedPackage = Buffer.concat([encodeIntegers(bytes.length, 0), ...segments]);
  const hmac = createHmac('sha512', hmacKey).update(encryptedPackage).digest();
  const parameters = `saltSize="16" blockSize="16" keyBits="256" hashSize="64" cipherAlgorithm="AES"
    cipherChaining="ChainingModeCBC" hashAlgorithm="SHA512" saltValue="${salt.toString('base64')}"`;
  const xml = `<encryption xmlns="${NAMESPACE}/encryption" xmlns:p="${NAMESPACE}/keyEncryptor/password">
    <keyData ${parameters}/>
    <dataIntegrity encryptedHmacKey="${encryptWithKey(hmacKey, '5fb2ad010cb9e1f6')}"
      encryptedHmacValue="${encryptWithKey(hmac, 'a0677f02b22c8433')}"/>
    <keyEncryptors><keyEncryptor uri="${NAMESPACE}/keyEncryptor/password">
      <p:encryptedKey spinCount="${SPIN_COUNT}" ${parameters}
        encryptedVerifierHashInput="${encryptWithPassword(verifier, 'fea7d2763b4b9e79')}"
        encryptedVerifierHashValue="${encryptWithPassword(hashBytes(verifier), 'd7aa0f6d3061344e')}"
        encryptedKeyValue="${encryptWithPassword(key, '146e0be7abacd0d6')}"/>
    </keyEncryptor></keyEncryptors></encryption>`;

  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'EncryptionInfo', Buffer.concat([encodeIntegers(0x40004, 0x40), Buffer.from(xml)]));
  CFB.utils.cfb_add(container, 'EncryptedPackage', encryptedPackage);
  return Buffer.from(CFB.write(container, { type: 'buffer' }));
}
