import { decodeWav, encodeWav } from './wav';

it('writes a 22,050 Hz mono 16-bit WAV file', () => {
  expect(Buffer.from(encodeWav(Int16Array.of(1, -2))).toString('hex')).toBe(
    [
      '52494646',
      '28000000',
      '57415645',
      '666d7420',
      '10000000',
      '0100',
      '0100',
      '22560000',
      '44ac0000',
      '0200',
      '1000',
      '64617461',
      '04000000',
      '0100feff',
    ].join(''),
  );
});

it('reads back what it wrote', () => {
  expect([...decodeWav(encodeWav(Int16Array.of(32767, -32768, 0)))]).toEqual([32767, -32768, 0]);
});
