import path from 'node:path';

import { filesUnder, textOf } from '../sources';

const namesIn = (file: string, pattern: RegExp): string[] =>
  [...textOf(file).matchAll(pattern)].map(([, type, name = '']) => `${type}/${name.replaceAll('.', '_')}`);

/** What one Gradle project's src/main defines, as `type/name`. */
export function definedResources(main: string): Set<string> {
  const defined = filesUnder(path.join(main, 'res'), /\.\w+$/).flatMap((file) => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type === 'values') return namesIn(file, /<(?:\w+-)?(?!item)(\w+)\s[^>]*?\bname="([\w.]+)"/g);
    const ids = file.endsWith('.xml') ? namesIn(file, /@\+(id)\/(\w+)/g) : [];
    return [`${type}/${path.basename(file).split('.')[0]}`, ...ids];
  });
  return new Set(defined);
}

/** References from its XML and Kotlin to something it doesn't define. The system's own are left alone. */
export function unresolvedResources(main: string): string[] {
  const defined = definedResources(main);
  return filesUnder(main, /\.(xml|kt)$/).flatMap((file) =>
    namesIn(file, file.endsWith('.kt') ? /(?<![\w.])R\.(\w+)\.(\w+)/g : /[">]@(\w+)\/([\w.]+)/g)
      .filter((name) => !defined.has(name))
      .map((name) => `${name} in ${path.basename(file)}`),
  );
}
