import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../types/device';

const EXPORTS_FOLDER = 'Exports';
/** The other two are where the document picker and the printer put their copies. */
const CACHE_FOLDERS = [EXPORTS_FOLDER, 'DocumentPicker', 'Print'];
/** In points. Android takes them from the page's own CSS. */
const IOS_PAGE_MARGINS = { top: 50, bottom: 50, left: 45, right: 45 };

function exportFile(name: string): File {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  folder.create({ idempotent: true });
  // A name can hold the student's own text, such as the semester "2026/27".
  return new File(folder, name.replace(/[\\/:*?"<>|#%\s]+/g, '-'));
}

export const files: Files = {
  async pick() {
    // No filter by type: apps that store files give calendars and backups many different ones.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // On iOS, `file.text()` fails over one byte that is not UTF-8.
    const text = async (): Promise<string> => new TextDecoder().decode(await file.bytes());
    return { name: asset.name, size: file.size, text };
  },

  async shareText({ name, mimeType, text }) {
    const file = exportFile(name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ name, html }) {
    const printed = new File((await printToFileAsync({ html, margins: IOS_PAGE_MARGINS })).uri);
    const file = exportFile(name);
    await printed.move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  clearCache() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    return Promise.resolve();
  },
};
