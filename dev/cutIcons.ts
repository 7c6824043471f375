// Cuts Ionicons down to the icons that the source names: a hundred of its 1,300.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const read = (file: string): Buffer => readFileSync(require.resolve(`${ICON_SETS}/${file}`));

function quotedWordsIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(path.join(folder, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    );
}

async function cutIcons(): Promise<void> {
  const named = new Set(['src/components', 'src/navigation', 'src/screens'].flatMap(quotedWordsIn));
  const all = JSON.parse(read('glyphmaps/Ionicons.json').toString()) as Record<string, number>;
  const kept = Object.fromEntries(Object.entries(all).filter(([name]) => named.has(name)));
  const characters = String.fromCodePoint(...Object.values(kept));

  writeFileSync('assets/icons/glyphs.json', `${JSON.stringify(kept, null, 2)}\n`);
  writeFileSync(
    'assets/icons/Ionicons.ttf',
    await subsetFont(read('Fonts/Ionicons.ttf'), characters),
  );
}

void cutIcons();
