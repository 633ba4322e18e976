// Drives the real app, on fake services, by what a seller sees.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import App from '../../app/App';
import { connectShop } from '../../app/src/store/actions/connection';
import { beginningWith } from '../../dev/browser/names';
import { openBooks } from '../fakes/services';

const CONTROL = /^(button|radio|tab|switch)$/;
// Long enough for the alerts, which wait for changes to settle.
const SETTLING_TIME = 1000;

export const settle = () => act(() => jest.advanceTimersByTimeAsync(SETTLING_TIME));

/** Fails on any control without a role and a name. It runs after every step of every screen test. */
function expectNamedControls() {
  const isControl = ({ type, props }) =>
    typeof type === 'string' &&
    props.accessible !== false &&
    (props.onClick || props.onChangeText || /Switch/.test(type));
  const unnamed = screen.UNSAFE_root.findAll(isControl).filter(({ props }) => {
    const hasRole = props.onChangeText || props.role || props.accessibilityRole;
    return !hasRole || !(props.accessibilityLabel || (props.onChangeText && props['aria-label']));
  });
  expect(unnamed.map(({ type }) => type)).toEqual([]);
}

async function finishStep() {
  await settle();
  await settle();
  expectNamedControls();
}

export async function launch(services) {
  render(<App services={services} />);
  await finishStep();
}

/** Starts the app past onboarding. With a `delivery`, its shop is connected and synced. `prepare(store)` runs first. */
export async function openApp({ prepare, ...options } = {}) {
  const app = await openBooks(options);
  if (options.delivery) await app.dispatch(connectShop());
  await prepare?.(app);
  await launch(app.services);
  return { ...app, ...app.services };
}

export const controls = (name) =>
  screen
    .queryAllByLabelText(beginningWith(name))
    .filter(({ props }) => CONTROL.test(props.role ?? props.accessibilityRole));

/** Presses the control that is furthest to the front among those with each name. */
export async function tap(...names) {
  for (const name of names) {
    const control = controls(name).at(-1);
    if (!control)
      throw new Error(
        `No control is named ${name}. There are: ${controls(/./)
          .map(({ props }) => props.accessibilityLabel)
          .join(' | ')}`,
      );
    fireEvent.press(control);
    await finishStep();
  }
}

export const field = (label) => screen.getAllByLabelText(label).findLast(({ props }) => props.onChangeText);

export async function type(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(field(label), text);
    await settle();
  }
}

export async function pullToSync() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await finishStep();
}

export function see(...texts) {
  for (const text of texts) expect([text, screen.queryAllByText(text).length > 0]).toEqual([text, true]);
}

export const dontSee = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);
