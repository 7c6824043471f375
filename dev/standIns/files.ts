import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../src/types/device';

const download: Files['shareText'] = ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
};

/** Downloads stand in for the share sheet. A PDF comes as the page that a phone would print. */
export const browserFiles: Files = {
  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null,
  shareText: download,
  sharePdf: ({ name, html }) =>
    download({ name: `${name}.html`, mimeType: 'text/html', text: html }),
  clearCache: () => Promise.resolve(),
};
