import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/services/Services';
import { createStore } from '../../src/store/store';
import { MemoryApi } from './MemoryApi';
import { memoryStorage } from './memoryStorage';

// The router's testing library mocks it away, and the sheets need the real one.
jest.dontMock('react-native-reanimated');

const resolving = (value?) => jest.fn().mockResolvedValue(value);
const subscribing = () => jest.fn(() => () => undefined);

/** A phone with a driver signed in. Its disk and its server outlive each `open`. */
export function aPhone(...routes) {
  const services = {
    ...memoryStorage(),
    api: new MemoryApi(routes),
    camera: { capture: resolving(new Uint8Array([1, 2, 3])), recover: resolving(null) },
    locator: { isAllowed: resolving(true), start: resolving(), stop: resolving(), here: jest.fn() },
    push: { register: resolving(), onReceive: subscribing(), check: jest.fn() },
    notifier: { schedule: resolving(), onTap: subscribing() },
    watchNetwork: subscribing(),
    openSettings: resolving(),
    openLink: resolving(),
    navigateTo: resolving(),
  };

  async function open() {
    const store = createStore(services);
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    );
    renderRouter(`${__dirname}/../../app`, { wrapper });
    await wait();
  }
  return { ...services, open };
}

export const wait = (seconds = 0.1) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Taps each in turn. Of several with one name it takes the last, which is in the topmost sheet. */
export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(/button|radio|checkbox|tab/, { name }).at(-1));
    await wait();
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}
