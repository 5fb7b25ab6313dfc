import { NativeModules } from 'react-native';
import { resolveApiUrl } from '../apiUrl';

it('returns the configured URL without a trailing slash', () => {
  expect(resolveApiUrl('https://api.example.org/v1/')).toBe('https://api.example.org/v1');
});

it.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8080'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8080'],
  ['file:///Veldmark.app/main.jsbundle', 'http://localhost:8080'],
])('derives the default for a bundle at %s', (scriptURL, expectedUrl) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

  expect(resolveApiUrl('')).toBe(expectedUrl);
});
