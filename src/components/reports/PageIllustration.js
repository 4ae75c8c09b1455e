import Svg, { Path, Rect } from 'react-native-svg'
import { lightColors as colors } from '../../constants/colors'

/** An A4 sheet in the documents' layout. Paper is light in both themes. */
export default function PageIllustration({ width }) {
  return (
    <Svg width={width} height={(width * 297) / 210} viewBox="0 0 210 297" aria-hidden>
      <Rect
        x={1}
        y={1}
        width={208}
        height={295}
        rx={8}
        fill={colors.paper}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Path
        d="M20 20h14v14H20zM40 24h48v6H40zM20 41h170v1H20zM20 64h104v13H20zM20 204h170v1H20z"
        fill={colors.text}
      />
      <Path d="M20 42h26v4H20z" fill={colors.accent} />
      <Path d="M20 84h70v5H20zM20 104h40v4H20zM80 104h40v4H80zM140 104h40v4h-40z" fill={colors.border} />
      <Path d="M20 124h82v62H20zM108 124h82v62h-82z" fill={colors.background} />
      <Path
        d="M43 174v-24l18-14 18 14v24zM56 174v-14h10v14M124 174v-36h50v36zM124 158h22v16M156 138v12h18"
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d="M20 216h90v4H20zM160 216h30v4h-30zM20 236h70v4H20zM160 236h30v4h-30zM20 256h100v4H20zM160 256h30v4h-30z"
        fill={colors.border}
      />
    </Svg>
  )
}
