import { memo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { StoredImage } from '@components/stored-image'
import { formatLength } from '@core/utils'
import { light, radius, space } from '@styles'

const DELETE_TRAVEL = 96

export const titleOf = ({ title, problem }) => problem ? 'Reel that can’t be opened' : title || 'Untitled reel'

const dateOf = updatedAt => new Date(updatedAt).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' })

export const ReelRow = memo(function ReelRow ({ reel, onOpen, onManage, onDelete }) {
  const shift = useSharedValue(0)
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.value }] }))
  // The row moves with the finger, so a browser still counts the end of a swipe as a click on it.
  const wasSwiped = useRef(false)
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: -12,
    failOffsetY: [-12, 12],
    onBegin: () => { wasSwiped.current = false },
    onActivate: () => { wasSwiped.current = true },
    onUpdate: ({ translationX }) => { shift.value = Math.min(0, translationX) },
    onDeactivate ({ translationX, canceled }) {
      shift.value = withTiming(0)
      if (!canceled && translationX < -DELETE_TRAVEL) onDelete(reel)
    }
  })

  return (
    <View style={styles.behind}>
      <Icon name='delete' colour='onAccent' style={styles.bin} />
      <GestureDetector gesture={swipe} touchAction='pan-y'>
        <Animated.View style={[styles.row, shifted]}>
          <Control onPress={() => wasSwiped.current || onOpen(reel.id)} style={styles.reel}>
            <View style={styles.cover}>
              <Icon name={reel.problem ? 'error-outline' : 'videocam'} colour='muted' />
              <StoredImage path={reel.coverPath} style={StyleSheet.absoluteFill} />
            </View>
            <View style={styles.words}>
              <Label kind='heading' numberOfLines={2}>{titleOf(reel)}</Label>
              {reel.problem
                ? <Label kind='small' colour='danger'>{reel.problem} Its footage is kept.</Label>
                : (
                  <>
                    <Label kind='time' colour='muted'>{formatLength(reel.durationMs)}</Label>
                    <Label kind='small' colour='muted'>{dateOf(reel.updatedAt)}</Label>
                  </>
                  )}
            </View>
          </Control>
          <IconButton icon='more-vert' colour='muted' label='Rename or delete' onPress={() => wasSwiped.current || onManage(reel)} />
        </Animated.View>
      </GestureDetector>
    </View>
  )
})

const styles = StyleSheet.create({
  behind: { justifyContent: 'center', backgroundColor: light.accent },
  bin: { position: 'absolute', right: space.xxl },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.s, backgroundColor: light.ground, borderBottomWidth: 1, borderColor: light.hairline },
  reel: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.l, paddingVertical: space.m, paddingLeft: space.l },
  cover: { width: 54, height: 96, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.s, backgroundColor: light.hairline },
  words: { flex: 1, gap: space.xs }
})
