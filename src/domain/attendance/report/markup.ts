/** HTML that is safe as it stands. A plain string is always text, and is escaped. */
export interface Markup {
  html: string;
}

type Content = Markup | string;

function htmlOf(content: Content): string {
  if (typeof content !== 'string') return content.html;
  return content.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function element(tag: keyof HTMLElementTagNameMap, ...children: Content[]): Markup {
  return { html: `<${tag}>${children.map(htmlOf).join('')}</${tag}>` };
}

export function table(headings: string[], rows: Content[][], total?: Content[]): Markup {
  const row = (tag: 'th' | 'td', cells: Content[]): Markup =>
    element('tr', ...cells.map((cell) => element(tag, cell)));
  return element(
    'table',
    element('thead', row('th', headings)),
    element('tbody', ...rows.map((cells) => row('td', cells)), total ? row('th', total) : ''),
  );
}
