import { filterEntries } from './filterEntries';

const ENTRIES = [
  { piece: { title: 'Für Elise', composer: 'Beethoven', source: 'imported' } },
  { piece: { title: 'Ode to Joy', composer: 'Beethoven', source: 'builtin' } },
  { piece: { title: 'Prelude (C major)', source: 'builtin' } },
];

it.each([
  ['keeps one source', 'imported', '', ['Für Elise']],
  ['ignores case and accents', 'all', 'FUR', ['Für Elise']],
  ['needs every word, in the title or the composer', 'all', ' joy  beethoven', ['Ode to Joy']],
  ['treats punctuation as text', 'all', '(c', ['Prelude (C major)']],
])('%s', (_, source, query, titles) => {
  expect(filterEntries(ENTRIES, source, query).map(({ piece }) => piece.title)).toEqual(titles);
});
