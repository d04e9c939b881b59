import { PageFrame } from '@layouts/page-frame'

export const WriterPage = () => <PageFrame title='Writer' />
