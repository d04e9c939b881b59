export { StoredImage } from './stored-image'
export { useFileUri } from './use-file-uri'
