const FILL = { position: 'absolute', width: '100%', height: '100%' }

/** Plays a finished file with the host's own controls, filling its parent. */
export const ReelPlayer = ({ uri, label }) => <video src={uri} aria-label={label} controls autoPlay playsInline style={FILL} />
