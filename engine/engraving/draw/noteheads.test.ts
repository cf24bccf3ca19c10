import { compileWithChord, engraveBar, getBoxes, getCenterY, getExtent } from '@/test/harness/engraving';

describe('noteheads', () => {
  it('positions pitches on the treble staff', () => {
    expect(engraveBar('R: F5/4 B4 E C').noteheads.map(({ centerY }) => centerY)).toEqual([0, 200, 400, 500]);
  });

  it('positions pitches on the bass staff', () => {
    expect(engraveBar('L: A3/2 G2').noteheads.map(({ centerY }) => centerY)).toEqual([0, 400]);
  });

  it('follows a clef change within the bar', () => {
    expect(engraveBar('R: C4/2 !clef=bass C4').noteheads.map(({ centerY }) => centerY)).toEqual([500, -100]);
  });

  it('identifies a notehead by tick, pitch and hand', () => {
    expect(engraveBar('R: C5/1\nL: r/4 C3/2.').noteheads[1]).toMatchObject({
      noteKey: 2580528,
      tick: 20160,
      pitch: 48,
      hand: 'L',
    });
  });

  it('aligns the notes that the hands play together', () => {
    const { noteheads } = engraveBar('R: C5/2 C#5\nL: C3/2 C3');
    expect(noteheads[1].centerX).toBe(noteheads[3].centerX);
  });

  it('displaces one head of a second', () => {
    const [upper, lower] = engraveBar('R: [F4 G]/4 r/2.').noteheads;
    expect(upper.centerX - lower.centerX).toBe(112);
  });

  it('draws the ledger lines of a chord once', () => {
    expect(getBoxes(engraveBar('R: [A5 C6 E]/1'), 'ledgerLine').map(getCenterY)).toEqual([-300, -200, -100]);
  });

  it('leaves out a hidden chord', () => {
    expect(engraveBar(compileWithChord('R: C5/2 D', { isHidden: true })).noteheads).toHaveLength(1);
  });

  it('draws a grace note small', () => {
    const bar = engraveBar('R: D5/8+slashed C5/1');
    const [grace] = getBoxes(bar, 'notehead');
    expect(bar.noteheads.map(({ isSmall }) => isSmall)).toEqual([true, false]);
    expect(grace.right - grace.left).toBe(79);
  });

  it('draws a grace note before its principal note', () => {
    const [grace, principal] = getBoxes(engraveBar('R: D5/8+slashed C5/1'), 'notehead');
    expect(grace.right).toBeLessThan(principal.left);
  });

  it('draws an arpeggio sign left of the accidentals', () => {
    const bar = engraveBar('R: [E4 G#4 E5]/1+arpeggio');
    expect(getExtent(bar, 'arpeggio').right).toBeLessThan(getExtent(bar, 'accidental').left);
  });

  it('draws an arpeggio sign along the whole chord', () => {
    const sign = getExtent(engraveBar('R: [E4 G#4 E5]/1+arpeggio'), 'arpeggio');
    expect(sign.top).toBeLessThan(50);
    expect(sign.bottom).toBeGreaterThan(400);
  });
});

describe('dots', () => {
  const getDotYs = (text: string) => getBoxes(engraveBar(text), 'dot').map(getCenterY);

  it('keeps the dot of a note in a space level with it', () => {
    expect(getDotYs('R: C5/2. r/4')).toEqual([150]);
  });

  it('raises the dot of a note on a line', () => {
    expect(getDotYs('R: B4/2. r/4')).toEqual([150]);
  });

  it('lowers that dot in a lower voice', () => {
    expect(getDotYs('R: G5/1\nR2: G4/2. r/4')).toEqual([350]);
  });

  it('gives each head of a second its own space', () => {
    expect(getDotYs('R: [B4 C5]/2. r/4')).toEqual([150, 250]);
  });

  it('draws two dots side by side', () => {
    expect(getDotYs('R: C5/2.. r/8')).toEqual([150, 150]);
  });
});
