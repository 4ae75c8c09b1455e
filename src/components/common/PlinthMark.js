import Svg, { G, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../hooks/useTheme'

/** The house on its plinth. `hasGuides` adds a drawing's setting-out lines, for illustrations. */
export default function PlinthMark({ width = 200, hasGuides, color = 'textMuted' }) {
  const { colors } = useTheme()
  return (
    <Svg width={width} height={width * 0.7} viewBox="0 0 200 140" fill="none" aria-hidden>
      {hasGuides && (
        <Path
          d="M30 2v136M170 2v136M0 128h200"
          stroke={colors.border}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      )}
      <G stroke={colors[color]} strokeWidth={2.5} strokeLinejoin="round">
        <Path d="M40 113V60l60-44 60 44v53M87 113V78h26v35M53 74h20v18H53zM127 74h20v18h-20z" />
      </G>
      <Rect x={30} y={112} width={140} height={16} rx={3} fill={colors.accent} />
    </Svg>
  )
}
