import { PageFrame } from '@layouts/page-frame'

export const EditorPage = () => <PageFrame title='Editor' />
