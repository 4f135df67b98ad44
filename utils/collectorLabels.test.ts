import { shortenName } from './collectorLabels';

describe('shortenName', () => {
  it('keeps a short name', () => {
    expect(shortenName('Theo Brandt')).toBe('Theo Brandt');
  });

  it('keeps the first word of a long name', () => {
    expect(shortenName('Maximiliana Featherstonehaugh')).toBe('Maximiliana');
  });

  it('cuts a long first word between code points', () => {
    expect(shortenName('🏰'.repeat(20))).toBe(`${'🏰'.repeat(15)}…`);
  });
});
