import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import type { IndicatorStatus } from '../commands/remote/RecordingIndicator';

import { recordingActivity } from './RecordingActivity';

// Babel turns the layout into source text, which the widget extension evaluates without imports.
jest.mock('expo-widgets', () => ({
  createLiveActivity: (_name: string, layout: string) => layout,
}));
jest.mock('@expo/ui/swift-ui', () => ({}));

const STATUS: IndicatorStatus = {
  title: 'Recording',
  detail: 'Marker added',
  isRecording: true,
  timerStartMs: 1000,
  elapsedText: '04:12',
  buttons: [
    { command: 'save', label: 'Save Clip · 30s' },
    { command: 'stop', label: 'Stop' },
  ],
};

/** Returns the JSON of each presentation, evaluated with the extension's globals. */
function renderLayout(props: object, environment = {}): Record<string, string> {
  const createNode = (type: string, nodeProps: object) => ({ type, props: nodeProps });
  const viewNames = ['Button', 'HStack', 'Image', 'Spacer', 'Text', 'VStack'];
  const globals = {
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  };
  const layout: object = runInNewContext(`(${String(recordingActivity)})`, globals)(
    { timerLimitMs: 900_000, staleTitle: 'Out of date', ...props },
    environment,
  );
  return Object.fromEntries(
    Object.entries(layout).map(([name, node]) => [name, JSON.stringify(node)]),
  );
}

test.each(['banner', 'expandedBottom'])('%s has a button for each command', (presentation) => {
  const json = renderLayout({ status: STATUS })[presentation];

  expect(json.match(/"target":"\w+"/g)).toEqual(['"target":"save"', '"target":"stop"']);
});

test('the running timer ends at the capacity of the buffer', () => {
  const { compactTrailing } = renderLayout({ status: STATUS });

  expect(JSON.parse(compactTrailing).props.timerInterval).toEqual({
    lower: new Date(1000).toISOString(),
    upper: new Date(901_000).toISOString(),
  });
});

test('a stopped timer shows the elapsed text', () => {
  const { compactTrailing } = renderLayout({ status: { ...STATUS, timerStartMs: null } });

  expect(JSON.parse(compactTrailing).props.children).toBe('04:12');
});

test.each([
  { description: 'stale', props: { status: STATUS }, environment: { isStale: true } },
  { description: 'missing', props: {}, environment: {} },
])('a $description status does not claim to record', ({ props, environment }) => {
  const { banner } = renderLayout(props, environment);

  expect(banner).toContain('Out of date');
  expect(banner).not.toContain('Recording');
});

test.each(['banner', 'expandedBottom'])('a stale %s keeps its buttons', (presentation) => {
  const json = renderLayout({ status: STATUS }, { isStale: true })[presentation];

  expect(json.match(/"target":"\w+"/g)).toEqual(['"target":"save"', '"target":"stop"']);
});

test.each([
  { path: 'WidgetsModule.swift', declaration: '"onExpoWidgetsUserInteraction"' },
  { path: 'Widgets/WidgetLiveActivity.swift', declaration: 'struct LiveActivityAttributes:' },
  {
    path: 'Widgets/WidgetLiveActivity.swift',
    declaration: 'var name: String\n    var props: String\n  }',
  },
])('the native fallback mirrors $declaration of expo-widgets', ({ path, declaration }) => {
  const subscriberPath = 'modules/remote-commands/ios/LiveActivitySubscriber.swift';

  expect(readFileSync(`node_modules/expo-widgets/ios/${path}`, 'utf8')).toContain(declaration);
  expect(readFileSync(subscriberPath, 'utf8')).toContain(declaration);
});
