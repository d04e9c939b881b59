import { PageFrame } from '@layouts/page-frame'

export const KeysPage = () => <PageFrame title='Keys' />
