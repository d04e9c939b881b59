import { PageFrame } from '@layouts/page-frame'

export const CameraPage = () => <PageFrame title='Camera' />
