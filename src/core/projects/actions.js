export const projectActions = {
  NEW_REEL_ASKED: 'NEW_REEL_ASKED',
  OPEN_ASKED: 'PROJECT_OPEN_ASKED',
  RENAME_ASKED: 'PROJECT_RENAME_ASKED',
  DELETE_ASKED: 'PROJECT_DELETE_ASKED',
  SAVE_ASKED: 'PROJECT_SAVE_ASKED',

  PROJECTS_LISTED: 'PROJECTS_LISTED',
  PROJECT_OPENED: 'PROJECT_OPENED',
  PROJECT_REPLACED: 'PROJECT_REPLACED',
  PROJECT_SAVED: 'PROJECT_SAVED',
  PROJECT_DELETED: 'PROJECT_DELETED',

  create: () => ({ type: projectActions.NEW_REEL_ASKED }),
  open: id => ({ type: projectActions.OPEN_ASKED, payload: { id } }),
  rename: (id, title) => ({ type: projectActions.RENAME_ASKED, payload: { id, title } }),
  delete: id => ({ type: projectActions.DELETE_ASKED, payload: { id } }),
  save: () => ({ type: projectActions.SAVE_ASKED }),

  listed: summaries => ({ type: projectActions.PROJECTS_LISTED, payload: { summaries } }),
  opened: project => ({ type: projectActions.PROJECT_OPENED, payload: { project } }),
  replaced: project => ({ type: projectActions.PROJECT_REPLACED, payload: { project } }),
  saved: summary => ({ type: projectActions.PROJECT_SAVED, payload: { summary } }),
  deleted: id => ({ type: projectActions.PROJECT_DELETED, payload: { id } })
}
