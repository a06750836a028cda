import vm from 'node:vm';
import { expect, test } from '@playwright/test';
import { App } from './driver/app';
import { LACKING_USE } from './host/engine';
import { Phone } from './host/phone';
import { startProcess } from './host/process';

// A journey that finds no fault proves something only while these bundles, each with one fault, are caught.

const drawing = (type: string, props: object, style?: object) =>
  `const fabric = nativeFabricUIManager;
   fabric.completeRoot(1, [fabric.createNode(...${JSON.stringify([2, type, 1, props, { pendingProps: { style } }])})]);`;

const BUILT_INS = [
  '[2, 1].toSorted()',
  'Object.groupBy([], String)',
  '[].values().map(String)',
  'new Intl.ListFormat()',
];

const CASES: [name: string, code: string, fault: RegExp][] = [
  ['an error in a timer', 'setTimeout(() => null.name, 50)', /^TypeError/],
  ['a logged warning', "nativeLoggingHook('Careful', 2)", /^Careful/],
  ['text with no colour', drawing('RCTText', {}), /^Unresolved colour/],
  ['a border with no colour', drawing('RCTView', { borderTopWidth: 1 }), /^Unresolved colour/],
  ['a colour that arrives as text', drawing('RCTView', { tintColor: 'teal' }), /^Unresolved colour/],
  [
    'a colour that was dropped',
    drawing('RCTView', {}, [{ backgroundColor: 'var(--page)' }]),
    /^Unresolved colour/,
  ],
  ['a button with no name', drawing('RCTView', { accessible: true, role: 'button' }), /^Unnamed control/],
  ['a switch with no name', drawing('AndroidSwitch', {}), /^Unnamed control/],
  [
    'a name that VoiceOver skips',
    drawing('RCTView', { role: 'img', accessibilityLabel: 'QR' }),
    /^Unnamed control/,
  ],
  [
    'a live region that may collapse',
    drawing('RCTView', { accessibilityLiveRegion: 'polite' }),
    /^Flattened/,
  ],
  ...BUILT_INS.map((code): [string, string, RegExp] => [code, code, /is not a (?:function|constructor)/]),
];

for (const [name, code, fault] of CASES) {
  test(`catches ${name}`, async () => {
    const bundle = new vm.Script(`RN$AppRegistry = { runApplication() { ${code} } }`);
    const app = new App(
      startProcess(new Phone('android', 'https://server.invalid', { cpf: '', password: '' }), bundle),
    );
    await app.pause();
    expect(app.faults).toEqual([expect.stringMatching(fault)]);
  });
}

test('catches the same built-ins by their text', () => {
  for (const code of BUILT_INS) expect(code).toMatch(LACKING_USE);
});
