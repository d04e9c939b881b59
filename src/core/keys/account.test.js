import { describeAccount, readForm } from './account'

const ADDRESS = 'https://api.example.com/openai/v1'
const read = (form, saved = null) => readForm({ address: ADDRESS, key: 'sk-abc123XYZ', model: '', ...form }, saved)

test.each([
  ` ${ADDRESS}/ \r\n`,
  `${ADDRESS}/audio/transcriptions`,
  `${ADDRESS}/chat/completions/`,
  `${ADDRESS}/models?key=secret#top`,
  `“${ADDRESS}”\u200B`,
  'api.example.com/openai/v1',
  'HTTPS://API.Example.com:443//openai/v1'
])('%j is the same address', address => {
  expect(read({ address }).account.address).toBe(ADDRESS)
})

test.each([
  ['localhost:8080/v1', 'http://localhost:8080/v1'],
  ['http://127.0.0.1:9000', 'http://127.0.0.1:9000'],
  ['http://[::1]:9000/v1/', 'http://[::1]:9000/v1']
])('plain HTTP is allowed to loopback: %s', (address, expected) => {
  expect(read({ address }).account.address).toBe(expected)
})

test.each([
  ['', /Enter/],
  ['http://example.com/v1', /https:/],
  ['http://localhost.example.com/v1', /https:/],
  ['http://127.0.0.1.example.com', /https:/],
  ['http://localhost@example.com', /not a web address/],
  ['ftp://example.com', /not a web address/],
  ['https://example.com:99999', /not a web address/],
  ['sk-abc123XYZ', /not a web address/]
])('%j is refused', (address, message) => {
  expect(read({ address })).toEqual({ errors: { address: expect.stringMatching(message) } })
})

test.each([' sk-abc123XYZ\n', '"sk-abc123XYZ"', 'Bearer sk-abc123XYZ', 'Authorization: Bearer sk-abc123XYZ', 'sk-abc\n123XYZ\u200B'])('%j is the same key', key => {
  expect(read({ key }).account.key).toBe('sk-abc123XYZ')
})

test('a key is needed, and a masked one is not a key', () => {
  expect(read({ key: ' ' }).errors.key).toBe('Paste your key')
  expect(read({ key: '••••3XYZ' }).errors.key).toMatch(/Copy it again/)
})

test('the saved key is kept for its own address only', () => {
  const saved = { address: ADDRESS, key: 'saved-key', model: 'old' }
  expect(read({ key: '', model: ' new ' }, saved).account).toEqual({ ...saved, model: 'new' })
  expect(read({ key: '', address: 'https://other.example.com/v1' }, saved).errors.key).toMatch(/again for the new address/)
})

test('a key is masked to its last four characters, and a short one wholly', () => {
  expect(describeAccount(read({}).account)).toEqual({ address: ADDRESS, model: '', maskedKey: '••••••••3XYZ' })
  expect(describeAccount(read({ key: 'none' }).account).maskedKey).toBe('••••••••')
})
