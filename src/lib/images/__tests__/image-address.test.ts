import { publicImageAddress } from '../image-address';

test.each([
  ['http://cdn.example.com/a.jpg#x', 'https://cdn.example.com/a.jpg'],
  [
    'https://cdn.example.com/사진[1].jpg?s=a|b&p=100%',
    'https://cdn.example.com/%EC%82%AC%EC%A7%84%5B1%5D.jpg?s=a%7Cb&p=100%25',
  ],
  ['https://down.humoruniv.com:8443/a.jpg', 'https://down.humoruniv.com:8443/a.jpg'],
])('%s is downloaded from %s', (address, expected) => {
  expect(publicImageAddress(address)).toBe(expected);
});

test.each([
  'https://localhost/a.jpg',
  'https://localhost./a.jpg',
  'https://192.168.0.1/a.jpg',
  'https://0x7f.1/a.jpg',
  'https://2130706433/a.jpg',
  'https://[::1]/a.jpg',
  'https://router/a.jpg',
  'https://printer.local/a.jpg',
  'https://files.internal/a.jpg',
  'https://cdn.example.com:8443/a.jpg',
  'https://name:secret@cdn.example.com/a.jpg',
  'file:///sdcard/a.jpg',
  'https://',
])('%s is not on the public web', (address) => {
  expect(publicImageAddress(address)).toBeNull();
});
