// Letters past the Latin blocks. The letter-like symbols that Latin text uses (ℹ, Ω) and lone Greek letters (π) are let through.
const FOREIGN_LETTER = /(?![\u0391-\u03C9\u1E00-\u1EFF\u2100-\u214F])(?=\p{L})[^\0-\u02FF]|[\u0391-\u03C9]{2}/u

/** Whether `text` has words in any script but Latin. Digits, symbols and emoji belong to none. */
export const hasOtherScript = text => FOREIGN_LETTER.test(text)
