import { BusyRow } from '@components/busy-row'
import { Button } from '@components/button'
import { EmptyState } from '@components/empty-state'
import { IconButton } from '@components/icon-button'
import { ServiceError } from '@components/service-error'
import { PageFrame } from '@layouts/page-frame'

import { Draft } from './draft'

function NoDraft ({ hasTranscript, onOpenCaptions }) {
  if (hasTranscript) return <EmptyState icon='auto-awesome' title='Write the post' message='Get 3 hooks, a caption and hashtags from what you say in this reel. Only the text of your captions is sent.' />
  return (
    <EmptyState icon='closed-caption-off' title='Captions come first' message='The writer works from what you say in the reel, so it needs your captions.'>
      <Button label='Go to Captions' onPress={onOpenCaptions} />
    </EmptyState>
  )
}

export function Writer ({ draft, hasTranscript, isWriting, error, onGenerate, onCancel, onOpenCaptions, onOpenKeys, ...draftProps }) {
  const footer = isWriting
    ? <BusyRow label='Writing' onCancel={onCancel} />
    : (
      <>
        {error && <ServiceError error={error} />}
        <Button label='Generate' icon='auto-awesome' kind='primary' reason={hasTranscript ? null : 'Make captions first'} onPress={onGenerate} />
      </>
      )

  return (
    <PageFrame title='AI Writer' scroll footer={footer} actions={<IconButton icon='vpn-key' size={20} label='Keys' onPress={onOpenKeys} />}>
      {draft ? <Draft draft={draft} {...draftProps} /> : <NoDraft hasTranscript={hasTranscript} onOpenCaptions={onOpenCaptions} />}
    </PageFrame>
  )
}
