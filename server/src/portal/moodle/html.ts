import { load } from 'cheerio/slim';
import type { CheerioAPI } from 'cheerio/slim';
import * as z from 'zod';

export type Elements = ReturnType<ReturnType<CheerioAPI['root']>['children']>;

export function parseHtml(html: string): Elements {
  return load(`<div>${html}</div>`).root().children();
}

export function each(elements: Elements): Elements[] {
  return Array.from(elements, (_, index) => elements.eq(index));
}

/** What a reader sees, with a line for each paragraph. */
export function textOf(elements: Elements): string {
  const copy = elements.clone();
  copy.find('br, p, div, li, td').after('\n');
  return copy
    .text()
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

/** Moodle's web services give names and places as HTML, with `&amp;` for `&`. */
export const htmlTextSchema = z.string().transform((html) => load(html).text().trim());
