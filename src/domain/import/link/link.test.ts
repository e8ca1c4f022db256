import fc from 'fast-check';

import {
  findLink,
  findRecipeLink,
  getVideoSite,
  isSameLink,
  isWebUrl,
} from '.';

const URL = 'https://cooking.example/soup';

test.each([
  [URL, URL],
  [` \u00A0${URL}\r\n`, URL],
  ['cooking.example/soup', URL],
  ['cooking.example', 'https://cooking.example/'],
  ['HTTP://Cooking.Example/soup', URL],
  [`Try this: ${URL}.`, URL],
  [`Soup (${URL})!`, URL],
  [`“${URL}”`, URL],
  [`Recipe👉${URL}🍲`, URL],
  [`[Soup](${URL})`, URL],
  [`${URL}_(hot)`, `${URL}_(hot)`],
  [`${URL}?id=3#method`, `${URL}?id=3#method`],
  [`From www.other.example: ${URL}`, URL],
  ['It is on www.cooking.example, I think', 'https://www.cooking.example/'],
  ['Add salt.Then stir', null],
  ['1.5/2 cups', null],
  ['cook@cooking.example', null],
  ['ftp://cooking.example/soup', null],
  ['file:///soup.html', null],
  ['', null],
])('findLink(%j) is %j', (text, expected) => {
  expect(findLink(text)).toBe(expected);
});

test('findLink returns null or an https URL that equals itself', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.webUrl({ withQueryParameters: true }),
  );
  fc.assert(
    fc.property(text, fc.string(), (start, end) => {
      const link = findLink(start + end);
      expect(
        link === null ||
          (link.startsWith('https://') && isSameLink(link, link)),
      ).toBe(true);
    }),
  );
});

test.each([
  [URL, 'http://www.cooking.example/soup/', true],
  [URL, `${URL}?utm_source=mail&fbclid=1#comments`, true],
  [`${URL}?a=1&b=2`, `${URL}?b=2&a=1`, true],
  [`${URL}?id=1`, `${URL}?id=2`, false],
  [`${URL}#/1`, `${URL}#/2`, false],
  [URL, `${URL}-2`, false],
  ['https://youtu.be/abc?si=1', 'https://m.youtube.com/watch?t=5&v=abc', true],
  [
    'https://youtube.com/shorts/abc',
    'https://www.youtube.com/watch?v=abc',
    true,
  ],
  ['https://youtu.be/abc', 'https://youtu.be/ABC', false],
  [
    'https://instagram.com/reel/abc/',
    'https://www.instagram.com/p/abc?igsh=1',
    true,
  ],
  [
    'https://tiktok.com/@chef/video/1?_t=2',
    'https://www.tiktok.com/@chef/video/1',
    true,
  ],
  ['soup', 'soup', false],
])('isSameLink(%s, %s) is %s', (left, right, expected) => {
  expect(isSameLink(left, right)).toBe(expected);
});

test.each([
  [URL, true],
  ['http://cooking.example', true],
  ['tel:123', false],
  ['cooking.example', false],
])('isWebUrl(%s) is %s', (url, expected) => {
  expect(isWebUrl(url)).toBe(expected);
});

test.each([
  ['https://youtu.be/abc', 'youtube'],
  ['https://www.tiktok.com/@chef/video/123', 'tiktok'],
  ['https://vm.tiktok.com/abc', 'tiktok'],
  ['https://www.instagram.com/reel/abc/', 'instagram'],
  ['https://notyoutube.com/watch?v=abc', null],
  ['https://cooking.example/youtube.com', null],
])('getVideoSite(%s) is %s', (url, expected) => {
  expect(getVideoSite(url)).toBe(expected);
});

test.each([
  [`Full recipe: ${URL}`, URL],
  [`My pans: https://pans.example/set\n\nGet the recipe\n${URL}`, URL],
  [`Written version at ${URL}\nhttps://www.instagram.com/chef`, URL],
  ['My recipe book: https://books.example/soups', null],
  ['Recipes at https://cooking.example', null],
  ['Recipe: https://cooking.example/so...', null],
  ['https://a.example/one and more\nhttps://b.example/two and more', null],
  ['No links today', null],
])('findRecipeLink(%j) is %j', (caption, expected) => {
  expect(findRecipeLink(caption)).toBe(expected);
});
