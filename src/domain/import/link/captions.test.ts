import fc from 'fast-check';

import {
  buildYouTubePage,
  RECIPE_CAPTION,
} from '../../../../test/builders/page';
import { getCaptionUrls, parseCaption, readCaption, type VideoSite } from '.';

const TEXT = 'Soup "du jour" {hot}\n2 cups stock\\';

const buildScript = (json: object) =>
  `<script>${JSON.stringify(json)}</script>`;

test.each<[VideoSite, string, string]>([
  [
    'youtube',
    'the player response',
    buildScript({ videoDetails: {} }) + buildYouTubePage(TEXT),
  ],
  [
    'youtube',
    'the description panel',
    buildScript({ attributedDescriptionBodyText: { content: TEXT } }),
  ],
  ['tiktok', 'oEmbed', JSON.stringify({ title: TEXT.replace('\n', '  ') })],
  [
    'tiktok',
    'the page',
    buildScript({ itemInfo: { itemStruct: { desc: TEXT } } }),
  ],
  [
    'instagram',
    'the page',
    buildScript({ if_not_gated_logged_out: { caption: { text: TEXT } } }),
  ],
  [
    'instagram',
    'the embed data',
    buildScript({
      shortcode_media: {
        edge_media_to_caption: { edges: [{ node: { text: TEXT } }] },
      },
    }),
  ],
  [
    'instagram',
    'the embed markup',
    `<div class="Caption"><a class="CaptionUsername">chef</a><br>${TEXT.replace(
      '\n',
      '<br>',
    )}<div class="CaptionComments">View all</div></div>`,
  ],
  [
    'instagram',
    'og:description',
    `<meta property="og:description" content='12 likes, 3 comments - chef on May 1, 2025: "${TEXT}". '>`,
  ],
])('reads the %s caption from %s', (site, _, body) => {
  expect(readCaption(body, site).text).toBe(TEXT);
});

test.each([
  ['https://youtu.be/abc', 'https://www.youtube.com/watch?v=abc'],
  [
    'https://www.instagram.com/reel/abc/',
    'https://www.instagram.com/p/abc/embed/captioned/',
  ],
  [
    'https://www.tiktok.com/@a/video/1?_t=2',
    'https://www.tiktok.com/oembed?url=https%3A%2F%2Fwww.tiktok.com%2F%40a%2Fvideo%2F1',
  ],
])('requests the caption of %s from %s first', (url, expected) => {
  expect(getCaptionUrls(url)).toEqual([expected, url]);
});

test.each([
  'https://www.youtube.com/watch?v=abc',
  'https://vm.tiktok.com/abc',
  'https://www.instagram.com/share/reel/abc',
])('requests only %s itself', url => {
  expect(getCaptionUrls(url)).toEqual([url]);
});

test.each([
  [RECIPE_CAPTION, 'Lemon Cake'],
  [RECIPE_CAPTION.replace('Lemon Cake', ''), 'My favorite cake'],
  ['Ingredients\n2 cups flour\n1 lemon', 'My favorite cake'],
  ['Thanks for watching! New videos every 2 weeks.', undefined],
])('the description %j gives the title %j', (description, expected) => {
  expect(
    parseCaption(readCaption(buildYouTubePage(description), 'youtube'))?.title,
  ).toBe(expected);
});

test('any description survives embedding in a page', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), text => {
      expect(readCaption(buildYouTubePage(text), 'youtube').text).toBe(text);
    }),
  );
});

test('a truncated response gives the whole caption or none', () => {
  const body = buildYouTubePage(TEXT);
  const site = fc.constantFrom<VideoSite>('youtube', 'tiktok', 'instagram');
  fc.assert(
    fc.property(fc.nat(body.length), site, (length, videoSite) => {
      expect(['', TEXT]).toContain(
        readCaption(body.slice(0, length), videoSite).text,
      );
    }),
  );
});
