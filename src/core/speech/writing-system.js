// Letters past the Latin blocks, leaving out the letter-like symbols that Latin text uses (µ, ℹ, ª).
const FOREIGN_LETTER = /(?![\u1E00-\u1EFF\u2100-\u214F\uFB00-\uFB06])(?=\p{L})[^\0-\u02FF]/u

/** Whether `text` has letters of any script but Latin. Digits, symbols and emoji belong to none. */
export const hasOtherScript = text => FOREIGN_LETTER.test(text)
