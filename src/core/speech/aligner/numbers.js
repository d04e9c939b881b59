// Writes out numbers and symbols as they are said in English, which is also how most Hinglish speakers say them.
const SMALL = 'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen'.split(' ')
const TENS = '  Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ')
const SCALES = [[1e9, 'Billion'], [1e6, 'Million'], [1000, 'Thousand'], [100, 'Hundred']]
const SYMBOLS = { '%': 'Percent', '&': 'And', '+': 'Plus', '@': 'At', $: 'Dollars', '₹': 'Rupees', '€': 'Euros', '£': 'Pounds' }

function sayAmount (amount) {
  if (amount < 20) return SMALL[amount]
  const [size, name] = SCALES.find(([size]) => amount >= size) ?? [10]
  const head = name ? `${sayAmount(Math.floor(amount / size))} ${name}` : TENS[Math.floor(amount / 10)]
  return amount % size === 0 ? head : `${head} ${sayAmount(amount % size)}`
}

function sayDigits (digits) {
  if (/^(19|20)[1-9]\d$/.test(digits)) return `${sayAmount(Number(digits.slice(0, 2)))} ${sayAmount(Number(digits.slice(2)))}`
  return /^0|^\d{9,}[1-9]$/.test(digits) ? [...digits].map(digit => SMALL[digit]).join(' ') : sayAmount(Number(digits))
}

/** The words that it adds are capitalised, so that they can be told from the rest of a lower-case text. */
export const sayNumbers = text => text
  .replace(/^([$₹€£])(.+)/, '$2$1')
  .replace(/(\d),(?=\d)/g, '$1')
  .replace(/(\d)\.(?=\d)/g, '$1 Point ')
  .replace(/(\d+)(?:st|nd|rd|th)?/g, (_, digits) => ` ${sayDigits(digits)} `)
  .replace(/[%&+@$₹€£]/g, symbol => ` ${SYMBOLS[symbol]} `)
