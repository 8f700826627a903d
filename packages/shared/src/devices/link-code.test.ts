import { describe, expect, it } from 'vitest';
import { formatLinkCode, parseLinkCode } from './link-code';

describe('a link code', () => {
  it.each([
    '0A1B 2C3D 4E5F 6G7H',
    ' 0a1b-2c3d-4e5f-6g7h\n',
    'OAlB2C3D4E5F6G7H',
    'oAIB–2C3D–4E5F–6G7H',
    '０Ａ１Ｂ ٢C٣D 4E5F 6G7H',
  ])('typed as %j is the code that was shown', (typed) => {
    expect(formatLinkCode(parseLinkCode(typed))).toBe('0A1B 2C3D 4E5F 6G7H');
  });

  it.each(['', '123456', '0A1B 2C3D 4E5F 6G7', '0A1B 2C3D 4E5F 6G7HH', '0A1B 2C3D 4E5F 6G7U'])(
    'typed as %j is refused',
    (typed) => {
      expect(() => parseLinkCode(typed)).toThrow('16 letters and digits');
    },
  );
});
