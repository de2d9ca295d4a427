import { buildJournalEntry } from '../../../test/builders/progress';
import { listUsedTags, parseTags } from './tags';

test.each([
  [' Volley,net   Play , ', ['volley', 'net play']],
  ['#lob #smash', ['lob', 'smash']],
  ['lob; smash\r\nserve', ['lob', 'smash', 'serve']],
  ['Víbora, vibora, VÍBORA', ['víbora']],
  [' , # ', []],
])('parses the tags %j', (text, expectedTags) => {
  expect(parseTags(text)).toEqual(expectedTags);
});

test('lists the most used tag first, then alphabetically', () => {
  const entries = [
    buildJournalEntry({ tags: ['serve', 'volley'] }),
    buildJournalEntry({ tags: ['volley', 'lob'] }),
  ];

  expect(listUsedTags(entries)).toEqual(['volley', 'lob', 'serve']);
});

test('lists tags that differ only in accents once', () => {
  const entries = [
    buildJournalEntry({ tags: ['vibora'] }),
    buildJournalEntry({ tags: ['víbora'] }),
  ];

  expect(listUsedTags(entries)).toEqual(['víbora']);
});
