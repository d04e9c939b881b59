let link = null

/** The preview engine of the focused page. Its commands are in src/engine/player/player.js. */
export const previewService = {
  attach (next) {
    link = next
  },

  /** One page may attach its engine before the last page has detached its own. */
  detach (old) {
    if (link === old) link = null
  },

  getLink: () => link,

  /** Does nothing when no page shows a preview, or when its page goes away before the answer. */
  async send (command, args) {
    await link?.call(command, args).catch(error => {
      if (error.code !== 'cancelled') throw error
    })
  }
}
