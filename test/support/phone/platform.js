/** True in the Jest project that stands for an iPhone, and false in Android's. */
const isIos = () => require('react-native').Platform.OS === 'ios'

module.exports = { isIos }
