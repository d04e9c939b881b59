// Where a project's files lie, relative to the app's folder. Names come from ids, never from the user's text.
export const PROJECTS_FOLDER = 'projects'

export const projectFolder = projectId => `${PROJECTS_FOLDER}/${projectId}`
export const projectFile = (projectId, name) => `${projectFolder(projectId)}/${name}`

/** All of a take's files begin with its id. */
export const takeFile = (take, name) => projectFile(take.projectId, `${take.id}-${name}`)

// Made from the footage, and made again when absent.
export const soundPath = take => takeFile(take, 'sound.pcm')
export const facesPath = take => takeFile(take, 'faces.json')
