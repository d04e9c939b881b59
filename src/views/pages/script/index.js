import { PageFrame } from '@layouts/page-frame'

export const ScriptPage = () => <PageFrame title='Script' />
