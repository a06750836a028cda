import { FRAME_MS } from '../host/clock';
import type { View } from '../host/fabric';
import { WINDOW } from '../host/phone';
import type { AppProcess } from '../host/process';
import { isTextInput, nameOf, shownViews, textOf } from '../host/views';
import { faultsIn } from './viewFaults';

type Name = string | RegExp;

/** In the app's own time, which does not count the server's. */
const PATIENCE_MS = 10_000;
const PRESS_MS = 50;
const PAUSE_MS = 200;

const GESTURE_STATES = { undetermined: 0, began: 2, active: 4, ended: 5 };

const matches = (text: string, name: Name) => (typeof name === 'string' ? text === name : name.test(text));
const isText = (name: Name) => (view: View) => view.type === 'RCTText' && matches(textOf(view), name);

/** A running app, used as a member would. */
export class App {
  private eventCount = 0;

  constructor(private readonly process: AppProcess) {}

  get calls() {
    return this.process.calls;
  }

  /** Of the whole run so far, every frame included. */
  get faults() {
    const { errors, commits } = this.process;
    return [...errors, ...faultsIn(commits.flatMap(({ views }) => views))];
  }

  /** What can be reached: the top dialog, or else the screen. */
  get views() {
    const shown = this.process.shown();
    const dialog = shown.findLast(({ type }) => type === 'RCTModalHostView');
    return dialog ? shownViews([dialog]) : shown;
  }

  end = () => this.process.end();

  pause = (ms = PAUSE_MS) => this.process.clock.advance(ms);

  /** Runs the app frame by frame, until `look` finds something. */
  async until<Found>(sought: string, look: () => Found | undefined | false) {
    for (let waitedMs = 0; waitedMs < PATIENCE_MS; waitedMs += FRAME_MS) {
      const found = look();
      if (found) return found;
      await this.pause(FRAME_MS);
    }
    const texts = this.views.filter(isText(/./)).map(textOf);
    throw new Error(
      [`Waited in vain for ${sought}. On screen:`, texts.join(' | '), ...this.faults].join('\n'),
    );
  }

  find = (sought: string, test: (view: View) => unknown) =>
    this.until(sought, () => this.views.findLast(test));

  sees = (text: Name) => this.find(`the text ${text}`, isText(text));

  control = (name: Name) =>
    this.find(`the control ${name}`, (view) => view.props.focusable && matches(nameOf(view), name));

  /** The native calls that were made before a text was first drawn. */
  async callsBefore(text: Name) {
    const { callCount } = await this.until(`the text ${text}`, () =>
      this.process.commits.find(({ views }) => shownViews(views).some(isText(text))),
    );
    return this.calls.slice(0, callCount);
  }

  async tap(name: Name) {
    const view = await this.control(name);
    const { fabric, clock } = this.process;
    const place = { pageX: 100, pageY: 100, locationX: 10, locationY: 10 };
    const touch = { ...place, identifier: 0, target: view.tag, timestamp: clock.now };
    fabric.send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    await this.pause(PRESS_MS);
    fabric.send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    await this.pause();
  }

  async type(name: Name, text: string) {
    const field = await this.find(
      `the field ${name}`,
      (view) => isTextInput(view) && matches(nameOf(view), name),
    );
    this.process.fabric.send(field, 'topFocus');
    this.process.fabric.send(field, 'topChange', { text, eventCount: ++this.eventCount });
    await this.pause();
  }

  /** Drags the view that bears this title to the bottom of the screen. */
  async dragDown(title: Name) {
    const { hasGesture, sendGesture } = this.process.motion;
    const view = await this.find(
      `the handle ${title}`,
      (one) => hasGesture(one) && matches(textOf(one), title),
    );
    const { undetermined, began, active, ended } = GESTURE_STATES;
    const steps = [
      { oldState: undetermined, state: began, translationY: 0 },
      { oldState: began, state: active, translationY: 0 },
      { state: active, translationY: WINDOW.height * 0.7 },
      { oldState: active, state: ended, translationY: WINDOW.height * 0.7 },
    ];
    for (const step of steps) {
      const event = 'oldState' in step ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
      sendGesture(view, event, { ...step, translationX: 0, velocityY: 0, absoluteY: step.translationY });
      await this.pause(PRESS_MS);
    }
  }

  async openLink(path: string) {
    this.process.emit('url', { url: `dentalmember://${path}` });
    await this.pause();
  }
}
