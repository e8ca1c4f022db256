import { parseJson } from '../../json';
import { findElements, type HtmlElement, parseHtml } from '../page/htmlTree';
import { readMetadata } from '../page/metadata';
import { getTextLines } from '../page/textLines';
import { findEmbeddedObjects, findString } from './embeddedJson';
import { getVideoId, getVideoSite, type VideoSite } from './video';

/** A video's description. Any field may be empty. */
export interface Caption {
  title: string;
  text: string;
  photoUrl: string;
}

function readYouTubeCaption(html: string): Caption {
  const details = findEmbeddedObjects(html, 'videoDetails');
  const videoId = findString(details, 'videoId');
  const text =
    findString(details, 'shortDescription') ||
    findString(
      findEmbeddedObjects(html, 'attributedDescriptionBodyText'),
      'content',
    );
  return {
    title: findString(details, 'title'),
    text,
    photoUrl: videoId && `https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`,
  };
}

/** `body` is an oEmbed response or the video's page. */
function readTikTokCaption(body: string): Caption {
  const oEmbed = [parseJson(body)];
  const items = findEmbeddedObjects(body, 'itemStruct');
  const text = findString(oEmbed, 'title') || findString(items, 'desc');
  return {
    title: '',
    // TikTok replaces line breaks with spaces, which leaves only the runs recognizable.
    text: text.includes('\n') ? text : text.replace(/ {2,}/g, '\n'),
    photoUrl:
      findString(oEmbed, 'thumbnail_url') || findString(items, 'video.cover'),
  };
}

const hasClass = (node: HtmlElement | string, pattern: RegExp) =>
  typeof node !== 'string' && pattern.test(node.attributes.class ?? '');

function readInstagramEmbed(html: string): Caption {
  const root = parseHtml(html);
  const [caption] = findElements(root, element =>
    hasClass(element, /\bCaption\b/),
  );
  const [image] = findElements(root, element =>
    hasClass(element, /\bEmbeddedMediaImage\b/),
  );
  const lines = caption
    ? getTextLines({
        ...caption,
        children: caption.children.filter(
          child => !hasClass(child, /\bCaption(?:Username|Comments)\b/),
        ),
      })
    : [];
  return {
    title: '',
    text: lines.map(line => line.text).join('\n'),
    photoUrl: image?.attributes.src ?? '',
  };
}

function readInstagramCaption(html: string): Caption {
  const posts = [
    ...findEmbeddedObjects(html, 'if_not_gated_logged_out'),
    ...findEmbeddedObjects(html, 'shortcode_media'),
  ];
  const text =
    findString(posts, 'caption.text') ||
    findString(posts, 'edge_media_to_caption.edges.0.node.text');
  const photoUrl =
    findString(posts, 'image_versions2.candidates.0.url') ||
    findString(posts, 'display_url');
  return text ? { title: '', text, photoUrl } : readInstagramEmbed(html);
}

const CAPTION_READERS: Record<VideoSite, (body: string) => Caption> = {
  youtube: readYouTubeCaption,
  tiktok: readTikTokCaption,
  instagram: readInstagramCaption,
};

/** Matches `12 likes, 3 comments - name on May 1, 2025: "caption".` */
const ATTRIBUTED_CAPTION =
  /^[^\n"“]{1,200} on [^\n"“]{1,40}: ["“](.*)["”]\.?\s*$/s;

function readMetadataCaption(html: string, site: VideoSite): Caption {
  const { title, description, photoUrl } = readMetadata(parseHtml(html));
  return {
    // Elsewhere the page's title is the author's name or the caption again.
    title: site === 'youtube' ? title : '',
    text: ATTRIBUTED_CAPTION.exec(description)?.[1] ?? description,
    photoUrl,
  };
}

/** `body` is the response for one of `getCaptionUrls`. */
export function readCaption(body: string, site: VideoSite): Caption {
  const caption = CAPTION_READERS[site](body);
  return caption.text ? caption : readMetadataCaption(body, site);
}

/** The URLs that may hold the caption of the video at `url`, most reliable first. */
export function getCaptionUrls(url: string): string[] {
  const site = getVideoSite(url);
  const videoId = getVideoId(url);
  if (!site || !videoId) {
    return [url];
  }
  const preferredUrls: Record<VideoSite, string> = {
    youtube: `https://www.youtube.com/watch?v=${videoId}`,
    tiktok: `https://www.tiktok.com/oembed?url=${encodeURIComponent(
      url.replace(/[?#].*/, ''),
    )}`,
    instagram: `https://www.instagram.com/p/${videoId}/embed/captioned/`,
  };
  return [...new Set([preferredUrls[site], url])];
}
