const strings = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00',
  '\u202eabc',
  '%',
  '%E0%A4%A',
  '\\',
  "'; DROP TABLE task; --",
  '<script>',
  '../secret',
  'a\r\nBcc: eve@example.test',
  '__proto__',
  'constructor',
  '{a,"b}',
  '\ufdfa'.repeat(80),
  '🧹'.repeat(60),
  '🧹'.repeat(101),
  `e${'\u0301'.repeat(50)}`,
  'x'.repeat(5001),
];

const dates = [
  '0000-01-01',
  '0001-01',
  '1969-12-31',
  '1970-01-01',
  '2027-02-30',
  '2199-12-31',
  '9999-12-31',
  '24:00',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '1970-01-01T00:00:00+14:00',
  '2027-03-28T02:30:00+01:00',
  '2027-06-30T23:59:60Z',
  '2027-01-01T00:00:00+23:59',
  '2027-01-01T00:00:00.1234567890123Z',
  '2199-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00Z',
  'infinity',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
  '+05:30',
  'Mars/Olympus',
];

const ids = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'];
const numbers = [0, -1, 0.5, 365, 2 ** 31 - 1, 2 ** 32 - 1, Number.MAX_SAFE_INTEGER, 1e308];
const structures = [
  null,
  true,
  false,
  [],
  [null],
  [[]],
  ['\0'],
  {},
  { length: 1e9 },
  JSON.parse('{"__proto__": {"role": "owner"}}'),
];

/** Values of the wrong type, at a boundary, or with a special meaning to a parser. */
export const hostileValues = [...strings, ...dates, ...ids, ...numbers, ...structures];

/** JSON text, since `JSON.stringify` overflows the stack at this depth. */
export const createNestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** Returns a truncated or partly overwritten copy of `file`. */
export function corruptFile(random, file) {
  if (random.hasChance(30)) return file.subarray(0, random.getInteger(file.length));
  const copy = Buffer.from(file);
  for (let count = 0; count < 4; count++)
    copy[random.getInteger(copy.length)] = random.getInteger(256);
  return copy;
}
