import { connect } from 'react-redux'

import { navigationActions } from '@core/navigation'
import { getReelList, projectActions } from '@core/projects'

import { Projects } from './projects'

export const ProjectsPage = connect(state => ({ reels: getReelList(state) }), {
  onCreate: projectActions.create,
  onOpen: projectActions.open,
  onRename: projectActions.rename,
  onDelete: projectActions.delete,
  onKeys: () => navigationActions.go('Keys')
})(Projects)
