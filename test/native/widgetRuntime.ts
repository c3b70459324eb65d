import { dirname, join } from 'node:path';
import { type Context, createContext, runInContext } from 'node:vm';

import { buildSync } from 'esbuild';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

export interface WidgetNode {
  type: string;
  props: {
    children?: WidgetNode | (WidgetNode | null)[];
    modifiers?: { $type: string; label?: string }[];
    target?: string;
    text?: string;
    [other: string]: unknown;
  };
}

export type WidgetSections = Record<keyof LiveActivityLayout, WidgetNode>;

let extension: Context | undefined;

/** Builds the script that the widget extension runs, from expo-widgets' own entry and with its own stubs. */
function startExtension(): Context {
  const bundle = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');
  const stub = (name: string): string => join(bundle, `${name}-stub.ts`);
  const { outputFiles } = buildSync({
    entryPoints: [join(bundle, 'index.ts')],
    bundle: true,
    write: false,
    logLevel: 'silent',
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    external: ['expo', 'expo-modules-core', 'react', 'react-native*'],
  });
  const stubs: Record<string, string> = {
    expo: stub('expo'),
    'expo-modules-core': stub('expo-modules-core'),
    react: stub('react'),
    'react/jsx-runtime': stub('jsx-runtime'),
    'react-native': stub('react-native'),
  };
  const context = createContext({ require: (name: string) => (stubs[name] ? jest.requireActual(stubs[name]) : {}) });
  runInContext(`${outputFiles[0]?.text}; delete globalThis.require`, context);
  return context;
}

/** Evaluates a layout as the extension does: from its text, in a context that shares nothing with the app. */
export function renderWidget(layout: string, propsJson: string, environment: LiveActivityEnvironment): WidgetSections {
  extension ??= startExtension();
  const rendering = `__expoWidgetRender(${propsJson}, ${JSON.stringify(environment)})`;
  return JSON.parse(runInContext(`__expoWidgetLayout = (${layout}); JSON.stringify(${rendering})`, extension));
}

export function nodesOf(node: WidgetNode | null | undefined): WidgetNode[] {
  return node ? [node, ...[node.props.children].flat().flatMap(nodesOf)] : [];
}
