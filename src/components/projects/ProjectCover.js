import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '../../hooks/useTheme'
import PlinthMark from '../common/PlinthMark'
import ServerImage from '../photos/ServerImage'

const GRID_STEP = 22
const GRID_LINE_COUNT = 48
const GRID_SIZE = GRID_STEP * GRID_LINE_COUNT
const GRID_PATH = Array.from({ length: GRID_LINE_COUNT }, (_, index) => {
  const offset = (index + 0.5) * GRID_STEP
  return `M${offset} 0v${GRID_SIZE}M0 ${offset}h${GRID_SIZE}`
}).join('')

/** The project's latest visit photo or, until it has one, the mark on a grid. */
export default function ProjectCover({ project, style }) {
  const { colors } = useTheme()
  if (project.coverUrl) return <ServerImage url={project.coverUrl} style={style} />

  return (
    <View aria-hidden style={[styles.placeholder, { backgroundColor: colors.cardRaised }, style]}>
      <Svg width={GRID_SIZE} height={GRID_SIZE} style={styles.grid}>
        <Path d={GRID_PATH} stroke={colors.border} strokeWidth={1} />
      </Svg>
      <View>
        <PlinthMark width={140} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  grid: { position: 'absolute', top: 0, left: 0 },
})
