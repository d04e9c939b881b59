export { ExportPage } from './export'
