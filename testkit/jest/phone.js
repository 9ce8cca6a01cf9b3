// The whole app, used as a person would: by what things are called. After each step the app has
// settled, so a test looks at the screen without waiting.
import { fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { openLink, settle, signInOnPage, wait } from './device';
import App from '../../src/App';

const all = (matches, root = screen.container) => root.queryAll(matches);
export const sheets = () => all(({ type }) => type === 'Modal');

/** A sheet covers all that is under it. */
const front = () => sheets().at(-1) ?? screen.container;

function textOf(node) {
  if (typeof node === 'string') return node;
  if (node.props['aria-hidden']) return '';
  const parts = node.children.map(textOf).filter(Boolean);
  return parts.join(node.type === 'Text' ? '' : '\n');
}

export function isKeyboardAware({ parent }) {
  if (!parent || parent.type === 'Modal') return false;
  return parent.props.testID === 'keyboard-aware' || isKeyboardAware(parent);
}

/** What must hold of every screen. A search box stands at the top, where no keyboard reaches. */
async function settleAndCheck() {
  await settle();
  const fields = all(({ type, props }) => type === 'TextInput' && props.role !== 'searchbox');
  const underKeyboard = fields.filter((field) => !isKeyboardAware(field));
  expect(underKeyboard.map(({ props }) => props['aria-label'])).toEqual([]);
}

async function press(element) {
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(element);
  await settleAndCheck();
}

/** Sends an event as a native view does. */
export async function emit(element, handler, nativeEvent) {
  const event = { nativeEvent, persist() {}, isDefaultPrevented: () => false };
  await settle(() => element.props[handler](event));
}

function areaOf(root) {
  function one(elements, what) {
    if (elements.length === 1) return elements[0];
    throw new Error(`Found ${elements.length} of ${what}. The screen:\n${textOf(root())}`);
  }
  const allNamed = (name, role) => within(root()).queryAllByRole(role, { name });
  const find = (name, role = 'button') => one(allNamed(name, role), `the ${role} ${name}`);
  const labelled = (label, matches) =>
    one(within(root()).queryAllByLabelText(label).filter(matches), label);
  const field = (label) => labelled(label, ({ type }) => type === 'TextInput');

  return {
    find,
    field,
    group: (label) => areaOf(() => labelled(label, ({ props }) => props.role === 'group')),
    sees: (...phrases) => phrases.forEach((words) => expect(textOf(root())).toMatch(words)),
    seesNo: (words) => expect(textOf(root())).not.toMatch(words),
    offersNo: (name) => expect(allNamed(name, 'button')).toHaveLength(0),
    holds: (label, text) => expect(field(label)).toHaveDisplayValue(text),

    async tap(name, role) {
      const element = find(name, role);
      expect(element).toBeEnabled();
      await press(element);
    },
    /** Taps the row, or whatever else, that holds these words. */
    tapText: (words) => press(one(within(root()).queryAllByText(words).slice(0, 1), words)),
    async type(label, text) {
      await fireEvent.changeText(field(label), text);
      await settleAndCheck();
    },
  };
}

export const phone = {
  ...areaOf(front),

  /** A cold start. Storage stays as it was. */
  async launch() {
    if (!screen.isDetached) await screen.unmount();
    await render(<App />);
    await settleAndCheck();
  },

  async launchAs(user) {
    await phone.launch();
    await phone.signIn(user);
  },

  async signOut() {
    await phone.open('profile');
    await phone.tapText('Sign out');
    await phone.tap('Sign out');
  },

  /** Follows a link to a screen. */
  open: (path) => openLink(`slabtrade://app/${path}`),

  async signIn({ name }) {
    await phone.tap('Sign in');
    await signInOnPage(name);
    await settleAndCheck();
  },

  /** A tab's name may end with how many things wait there. */
  goTo: (tab) => phone.tap(new RegExp(`^${tab}(,|$)`), 'tab'),
  isOnTab: (tab) => expect(phone.find(new RegExp(`^${tab}(,|$)`), 'tab')).toBeSelected(),

  async search(label, text) {
    await phone.type(label, text);
    await wait(300);
  },

  async openTrade(tab, other) {
    await phone.goTo('Trades');
    await phone.goTo(tab);
    await phone.tapText(other.name);
    phone.sees('Timeline');
  },

  /** Android gives its back button to the sheet on top, and to the app only when there is none. */
  async pressBack() {
    const sheet = sheets().at(-1);
    if (sheet) await emit(sheet, 'onRequestClose');
    else await settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
  },

  /** iOS takes the screen away itself, unless it was told beforehand not to. */
  async swipeBack() {
    const top = all(({ type }) => type === 'RNSScreen').at(-1);
    const handler = top.props.preventNativeDismiss ? 'onNativeDismissCancelled' : 'onDismissed';
    await emit(top, handler, { dismissCount: 1 });
    return handler === 'onDismissed' ? 'left' : 'held';
  },

  list: () => all(({ type }) => type === 'RCTScrollView', front()).at(-1),
};
