import { PageFrame } from '@layouts/page-frame'

export const CaptionsPage = () => <PageFrame title='Captions' />
