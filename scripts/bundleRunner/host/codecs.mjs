// Each codec converts between its encoding and a binary string, which has one byte per character.
const CHUNK_BYTES = 8192;

const UTF8_CODEC = {
  toBinary: text => unescape(encodeURIComponent(text)),
  fromBinary: binary => decodeURIComponent(escape(binary)),
};

const CODECS = {
  utf8: UTF8_CODEC,
  'utf-8': UTF8_CODEC,
  base64: {toBinary: text => atob(text), fromBinary: binary => btoa(binary)},
  hex: {
    toBinary: text => unescape(text.replace(/../g, '%$&')),
    fromBinary: binary =>
      Array.from(binary, byte => byte.charCodeAt(0).toString(16).padStart(2, '0')).join(''),
  },
};

export const convertStringToBuffer = (text, encoding) => {
  const binary = CODECS[encoding].toBinary(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes.buffer;
};

export const convertBufferToString = (buffer, encoding, start, end) => {
  const bytes = new Uint8Array(buffer).subarray(start, end);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTES)));
  }
  return CODECS[encoding].fromBinary(chunks.join(''));
};
