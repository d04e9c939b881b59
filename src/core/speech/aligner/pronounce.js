// Guesses a word's sounds from its spelling, in the letters of sounds.js. It need only be right about the kind of sound.
import { isEnglish } from '../hinglish/known-words'
import { readPairs } from '../hinglish/pairs'
import { romanize } from '../romanize'
import { sayNumbers } from './numbers'

const IRREGULAR = readPairs(`
  a:@ the:v@ of:@v to:t@ do:du two,too:tu who:hu you:yu your:yor i:ai is:Iz as:@z was:w@z has:haz his:hIz and:@nd are:ar were:wR
  one,won:wan once:wans have:hav give:dIv live:lIv come:tan some:san done:dan none:nan love:lav does:daz said:sed says:sez been:dIn
  they:vei them:ven then:ven than:v@n that:vat this:vIs these:viz those:vouz there,their,theyre:ver though:vou with:wIv
  he:hi she:Si we:wi me:ni be:di my:nai by,buy,bye:dai could:tud would:wud should:Sud what:wat want:want any:eni many:neni
  people:tit@l because:dItaz through:fru enough:Inaf laugh:laf sure:SR hour,our:aur eye:ai im:ain ive:aiv for:for ok,okay:outei
  every:evri business:dIzn@s friend:frend mr:nIstR mrs:nIsIz dr:dattR uh,ah,er:A um,uhm:An hmm,mm:nn video:vIdiou idea:aidi@ ai:eiai
`)

const LETTER_NAMES = readPairs('b,d:di c:si f:ef g:dSi h:eitS j:dSei k:tei l:el m,n:en p,t:ti q:tyu r:ar s:es v:vi w:dad@lyu x:ets z:zi')

/** Each rule is `pattern:sounds`. At each place in a word, the first pattern that matches is used. */
const readRules = text => text.trim().split(/\s+/).map(rule => {
  const at = rule.lastIndexOf(':')
  return [new RegExp(rule.slice(0, at).replace(/V/g, '[aeiouy]').replace(/C/g, '[^aeiouy]'), 'y'), rule.slice(at + 1)]
})

const CONSONANTS = `
  t?chh?:tS sh:S ph:f ck:t qu:tw x:ts [ptkcq]+:t [bdg]+:d j+:dS [mn]+:n s+:s z+:z f+:f v+:v w:w y:y l+:l r+:r h:h
`

const ENGLISH = readRules(`
  ^[kg]n:n ^wr:r ^wh:w ^ps:s mb$:n gn$:n ng(?=s?$):n igh:ai [ao]ugh:o eigh:ei (?<=V)gh: alk:ot
  (?<=.)(ss|[tsc])i(o(?=n)|a(?=[ln])|ou(?=s)|e(?=n)):S@ (?<=V.*)ture:tSR (?<=V)sure:SR (?<=V)th(?=er):v th:f chr:tr sch:st
  s?c(?=[eiy]):s cc(?=[eiy]):ts d?ge$:dS (?<=.)d?g(?=[eiy])(?!et|iv|ir):dS (?<=V)s(?=V):z (?<=[^sptkf]|[^ptkf]e)s$:z (?<=[^ptkc])[ptk](?=c[eiy]):t
  (?<=V.*[td])ed$:@d (?<=V.*([pkfsxc]|[cs]h))ed$:t (?<=V.*C)ed$:d (?<=V.*([szxcg]|[cs]h))es$:@z (?<=C)le(?=[sd]?$):@l
  (?<=V.*C)e(?=s?$|ly$|ful|ment|less|ness|thing|one|body|time): (?<=V.*)ous$:@s
  (ee|ea)r:ir air:er (oo|ou|oa)r:or ar(?!V|r):ar (?<=V.*C)or(?=s?$):R or(?!V|r):or [eiu]r+(?!V):R (?<=V.*C)er:R
  ee:i ea:i ie:i e[iy]:i oo:u ew:u u[ei]:u a[iy]:ei oa:ou o[iy]:oi ow$:ou o[uw]:au a[uw]:o a(?=ll):o
  a(?=C(e[sd]?|ing)$|tion):ei i(?=C(e[sd]?)$|nd$|ld$):ai o(?=C(e[sd]?|ing)$|$|ld):ou u(?=CV):u e(?=Ce$|$):i
  (?<=^C+)y$:ai y(?!V):i i(?=V):i i:I (?<=V.*C)[aeou]:@ ^a(?=CV):@ [au]:a e:e o:a
  ${CONSONANTS}
`)

const HINDI = readRules(`
  aa:A a$:a ai:e au:o ee:i oo:u ei:e a:@ i$:i i:I e:e o:o u:u (?<=ai|ei|oo|o|aa)n$: c?chh?:tS [ptk]+h:tx [bdg]+h:d jh:dS v:w
  ${CONSONANTS}
`)

function applyRules (rules, word) {
  let sounds = ''
  for (let at = 0; at < word.length;) {
    const [pattern, sound] = rules.find(([pattern]) => Object.assign(pattern, { lastIndex: at }).test(word))
    sounds += sound
    at = pattern.lastIndex
  }
  return sounds
}

function sayEnglish (word) {
  if (Object.hasOwn(IRREGULAR, word)) return IRREGULAR[word]
  return /[aeiouy]/.test(word) ? applyRules(ENGLISH, word) : [...word].map(letter => LETTER_NAMES[letter]).join('')
}

const HINDI_MARKERS = /^(hai|hain|ho|hoon|ka|ki|ke|ko|se|mein|aur|nahi|nahin|aap|aapko|ye|yeh|kya|bhi|toh|ek|kar|karo|aaj|tha|hum|haan|bahut|liye|mera|mere)$/
const NUMBER_WORD = /^[A-Z]/

// Longer "words", such as links, are never read out in full.
const LONGEST_WORD = 40

const partsOf = word => sayNumbers(romanize(word.slice(0, LONGEST_WORD)).normalize('NFKD').toLowerCase().replace(/[\p{M}'‘’ʼ]/gu, '')).match(/[A-Z]?[a-z]+/g) ?? []

/** The sounds of each word; none for one that is not said, such as an emoji. Hindi and English differ, so it takes the whole text. */
export function pronounce (words) {
  const parts = words.map(partsOf)
  const isHinglish = parts.flat().filter(part => HINDI_MARKERS.test(part)).length > words.length / 12

  function say (written) {
    const part = written.toLowerCase()
    if (isHinglish && !NUMBER_WORD.test(written) && /[aeiou]/.test(part) && (part.length < 4 || !isEnglish(part))) return applyRules(HINDI, part)
    // In English, a stop that opens into a vowel has a puff of air.
    return sayEnglish(part).replace(/(?<!s)t(?=[aAeIiou@Rrlwy])/g, 'tx')
  }
  return parts.map(pieces => pieces.map(say).join(''))
}
