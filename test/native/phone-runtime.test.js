import { findMissing } from '../../scripts/lib/phone-runtime'

const namesIn = code => findMissing(code).map(({ name }) => name)

test.each([
  ['document.title = "a"', 'document'],
  ['window.addEventListener("resize", () => {})', 'window'],
  ['new TextDecoder()', 'TextDecoder'],
  ['globalThis.structuredClone({})', 'globalThis.structuredClone'],
  ['const takes = []; takes.toSorted()', 'takes.toSorted'],
  ['Object.groupBy([], String)', 'Object.groupBy'],
  ['export default job => job.signal?.throwIfAborted()', 'signal.throwIfAborted'],
  ['new Map().values().filter(Boolean)', 'values().filter']
])('the bundle check finds %s', (code, name) => {
  expect(namesIn(code)).toEqual([name])
})

test('the bundle check passes local names, JSX, strings and what a phone has', () => {
  expect(namesIn(`
    import { View } from 'react-native'
    const page = 'document.title'
    export const Page = ({ document }) => <View onLayout={() => setTimeout(document.save)}>{Object.keys(page).map(String)}</View>
  `)).toEqual([])
})
