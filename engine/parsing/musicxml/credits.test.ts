import { strToU8 } from 'fflate';

import { STUDY_XML, writeMusicXml, writeNote, writeTitle } from '@/test/fixtures/musicXmlFile';
import { readXml } from '@/test/fixtures/readMusicXml';

import { readScore } from '../readScore';

const NOTE = writeNote('C4');

describe('the title', () => {
  const writeCredit = (size, text) =>
    `<credit><credit-words justify="center" font-size="${size}">${text}</credit-words></credit>`;

  it.each([
    ['decodes entities', writeTitle('R&#234;ve &amp; &#x266F; &lt;b&gt;'), 'Rêve & ♯ <b>'],
    ['decodes an entity only once', writeTitle('&amp;lt;'), '&lt;'],
    ['keeps CDATA as text', writeTitle('<![CDATA[A & <!-- B -->]]>'), 'A & <!-- B -->'],
    ['stays text when it is a number', writeTitle('007'), '007'],
    [
      'joins the work and the movement',
      `${writeTitle('Suite')}<movement-title>Gigue</movement-title>`,
      'Suite: Gigue',
    ],
    ['falls back to the largest heading', writeCredit(10, 'Op. 1') + writeCredit(24, 'Waltz'), 'Waltz'],
    ['falls back to the file name in place of a placeholder', writeTitle('Untitled score'), 'My Song No. 2'],
    ['is cut at 200 whole characters', writeTitle(`a${'🎹'.repeat(200)}`), `a${'🎹'.repeat(199)}`],
    ['ignores a placeholder in another language', writeTitle('Partition sans titre'), 'My Song No. 2'],
  ])('%s', (_, header, title) => {
    const bytes = strToU8(writeMusicXml([{ bars: [NOTE] }], header));
    expect(readScore(bytes, 'My_Song No. 2.MusicXML').score.title).toBe(title);
  });

  it('falls back to the file name when it is not in the declared encoding', () => {
    expect(readScore(Buffer.from(STUDY_XML, 'latin1'), 'Study.xml').score.title).toBe('Study');
  });

  it('composes the accents of a file name from macOS', () => {
    const bytes = strToU8(writeMusicXml([{ bars: [NOTE] }]));
    expect(readScore(bytes, 'Fu\u0308r Elise.xml').score.title).toBe('Für Elise');
  });
});

describe('the composer', () => {
  const writeCreator = (text) =>
    `<identification><creator type="composer">${text}</creator></identification>`;
  const RIGHT_CREDIT = '<credit><credit-words justify="right">Erik Satie (1866-1925)</credit-words></credit>';

  it.each([
    ['comes from the right of the first page, without dates', RIGHT_CREDIT, 'Erik Satie'],
    ['is not an arranger entered as the composer', writeCreator('arr. Debussy') + RIGHT_CREDIT, 'Erik Satie'],
    [
      'is cut from a longer credit',
      writeCreator('Composed by: Erik Satie, arranged by: Debussy'),
      'Erik Satie',
    ],
    ['is cut before an editor', writeCreator('Erik Satie edited by Debussy'), 'Erik Satie'],
    ['keeps a name that starts like a role', writeCreator('Edvard Grieg'), 'Edvard Grieg'],
    ['is absent in place of a placeholder', writeCreator('Compositor / arreglista'), undefined],
    ['is cut at 200 characters', writeCreator('a'.repeat(201)), 'a'.repeat(200)],
  ])('%s', (_, header, composer) => {
    expect(readXml(writeMusicXml([{ bars: [NOTE] }], header)).score.composer).toBe(composer);
  });
});
