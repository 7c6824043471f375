import { act, render, screen } from '@testing-library/react-native';
import { PortalWebView } from '../../src/device/PortalWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../src/device/cookieJar', () => ({ openCookieJar: async () => mockJar }));

const mockJar = { getAsArray: jest.fn(), clearAllStores: jest.fn() };
const signInUrl = 'https://moodle.example.edu/user/preferences.php';

function openWebView(cookieNames = ['MOODLEID1_', 'MoodleSessionlive']) {
  mockJar.getAsArray.mockResolvedValue(cookieNames.map((name) => ({ name, value: 'abc' })));
  const handlers = { onSignedIn: jest.fn(), onHost: jest.fn(), onFailure: jest.fn() };
  render(<PortalWebView portal={{ signInUrl, cookiePrefix: 'MoodleSession' }} {...handlers} />);
  return handlers;
}

const report = (url, ...events) =>
  act(async () => events.forEach((event) => screen.root.props[event]({ nativeEvent: { url } })));

test('the cookie is taken once, and only on being back from the login', async () => {
  const { onSignedIn, onHost } = openWebView();
  await report(`https://sso.example.edu/login?next=${signInUrl}`, 'onLoad');
  expect(onHost).toHaveBeenCalledWith('sso.example.edu');
  expect(onSignedIn).not.toHaveBeenCalled();

  await report(`${signInUrl}?userid=7#top`, 'onLoad', 'onLoad');
  expect(onSignedIn.mock.calls).toEqual([['MoodleSessionlive=abc']]);
  expect(mockJar.clearAllStores).toHaveBeenCalled();
});

test.each([
  ['a maintenance page', ['onHttpError', 'onLoad'], /not available/, undefined],
  ['no connection on Android', ['onLoad', 'onError'], /connection/, undefined],
  ['a missing cookie', ['onLoad'], /hand over/, ['MOODLEID1_']],
])('%s is a failure, not a login', async (_, events, message, cookieNames) => {
  const { onSignedIn, onFailure } = openWebView(cookieNames);
  await report(signInUrl, ...events);
  expect(onFailure.mock.calls.map(([error]) => error.message)).toEqual([
    expect.stringMatching(message),
  ]);
  expect(onSignedIn).not.toHaveBeenCalled();
});
