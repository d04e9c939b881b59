import { PageFrame } from '@layouts/page-frame'

export const ExportPage = () => <PageFrame title='Export' />
