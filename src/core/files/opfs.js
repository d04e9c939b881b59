export async function openFolder (path, options) {
  let folder = await navigator.storage.getDirectory()
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, options)
  return folder
}

/** The folder that holds `path`, and the name inside it. */
export async function openParent (path, options) {
  const cut = path.lastIndexOf('/') + 1
  return [await openFolder(path.slice(0, cut), options), path.slice(cut)]
}

export async function openFile (path, options) {
  const [folder, name] = await openParent(path, options)
  return folder.getFileHandle(name, options)
}
