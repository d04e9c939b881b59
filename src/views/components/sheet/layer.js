import { Modal } from 'react-native'

/** Lies over the whole app for as long as it is mounted. Escape, and Android's Back, call `onClose`. */
export const Layer = ({ label, onClose, children }) => <Modal transparent aria-label={label} onRequestClose={onClose}>{children}</Modal>
