import ts from 'typescript';

/** What one side of a module's bridge offers. A function reads `async name(argument, argument)`. */
export interface Surface {
  name: string | undefined;
  events: string[];
  functions: string[];
}

const signature = (isAsync: boolean, name: string, parameters: string[]) =>
  `${isAsync ? 'async ' : ''}${name}(${parameters.join(', ')})`;

const captured = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found = '']) => found);

const descendants = (node: ts.Node): ts.Node[] => [node, ...node.getChildren().flatMap(descendants)];

const nodesOf = (source: string) =>
  descendants(ts.createSourceFile('source.ts', source, ts.ScriptTarget.Latest, true));

export function typeScriptSurface(source: string): Surface {
  const declared = nodesOf(source).filter(ts.isClassDeclaration).flatMap(descendants);
  const functions = declared.filter(ts.isMethodDeclaration).map(({ type, name, parameters }) =>
    signature(
      type?.getText().startsWith('Promise<') ?? false,
      name.getText(),
      parameters.map((parameter) => parameter.name.getText()),
    ),
  );
  const events = declared.filter(ts.isMethodSignature).map(({ name }) => name.getText());
  const [name] = captured(source, /requireNativeModule<\w+>\('(\w+)'\)/g);
  return { name, events: events.sort(), functions: functions.sort() };
}

/** Expo's definition language reads alike in Swift, `{ (a: A) in`, and in Kotlin, `{ a: A ->`. */
const FUNCTION = /\b(Async)?Function(?:<.*?>)?\("(\w+)"\)(?: Coroutine)? \{\s*(\(.*?\)|\w+:.*?->)?/g;

export function nativeSurface(source: string): Surface {
  const functions = [...source.matchAll(FUNCTION)].map(([, isAsync, name = '', parameters = '']) =>
    signature(Boolean(isAsync), name, captured(parameters, /(\w+): (?!Promise\b)/g)),
  );
  const events = captured(source, /\bEvents\((.*?)\)/g).flatMap((list) => captured(list, /"(\w+)"/g));
  const [name] = captured(source, /\bName\("(\w+)"\)/g);
  return { name, events: events.sort(), functions: functions.sort() };
}

export const sentEvents = (source: string): string[] =>
  [...new Set(captured(source, /sendEvent\("(\w+)"/g))].sort();

/** The fields of the named types, schemas or JSON writers in a TypeScript file. */
export function typeScriptFields(source: string, names: string[]): string[] {
  const declarations = nodesOf(source).filter(
    (node) =>
      ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node) || ts.isVariableDeclaration(node),
  );
  const fields = names.flatMap((name) => {
    const declaration = declarations.find((node) => node.name.getText() === name);
    if (!declaration) throw new Error(`Nothing named ${name} is declared there.`);
    return descendants(declaration).filter(
      (node) =>
        ts.isPropertySignature(node) ||
        ts.isPropertyAssignment(node) ||
        ts.isShorthandPropertyAssignment(node),
    );
  });
  return [...new Set(fields.map(({ name }) => name.getText()))].sort();
}

/** Every name that Swift or Kotlin could use as a JSON key: a property, or a quoted word. */
export const nativeFields = (source: string): Set<string> =>
  new Set([...captured(source, /\b(?:let|var|val) `?(\w+)/g), ...captured(source, /"(\w+)"/g)]);
