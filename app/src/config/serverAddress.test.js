import {checkServerAddress} from './serverAddress';

test.each([
  'https://example.com',
  'http://localhost:3000',
  'http://192.168.1.20:3000',
])('%s is taken', address => {
  expect(checkServerAddress(`${address}/`)).toBe(address);
});

test.each([
  'http://example.com',
  'http://10.0.0.1.example.com',
  'ftp://localhost',
])('%s is refused', address => {
  expect(() => checkServerAddress(address)).toThrow(/https/);
});
