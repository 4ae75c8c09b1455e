import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'
import { getTint } from '../../constants/colors'

// Each illustration is drawn on ILLUSTRATION_VIEW_BOX, inside an Svg that sets round strokes and no fill.
export const ILLUSTRATION_VIEW_BOX = '0 0 320 240'

/** The mark, 140 wide and 112 high at scale 1, with the middle of its base at (`x`, `y`). */
function House({ x, y, scale = 1, colors }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M-60-15v-53l60-44 60 44v53"
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={2.5 / scale}
      />
      <Path
        d="M-13-15v-35h26v35M-47-54h20v18h-20zM27-54h20v18H27z"
        stroke={colors.text}
        strokeWidth={2 / scale}
      />
      <Rect x={-70} y={-16} width={140} height={16} rx={3} fill={colors.accent} />
    </G>
  )
}

const Guides = ({ path, colors }) => (
  <Path d={path} stroke={colors.border} strokeWidth={1.5} strokeDasharray="5 6" />
)

const Panel = ({ colors, ...props }) => (
  <Rect rx={12} fill={colors.card} stroke={colors.border} strokeWidth={1.5} {...props} />
)

const TextLines = ({ path, colors }) => <Path d={path} stroke={colors.border} strokeWidth={6} />

function CheckMark({ x, y, colors }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={18} fill={colors.success} stroke={colors.background} strokeWidth={4} />
      <Path d="M-7 0l5 5 9-10" stroke={colors.background} strokeWidth={3.5} />
    </G>
  )
}

export function VisitsIllustration({ colors }) {
  return (
    <>
      <Guides path="M26 60v160M166 60v160M4 206h312" colors={colors} />
      <House x={96} y={206} colors={colors} />
      <Panel
        x={190}
        y={24}
        width={106}
        height={182}
        rx={18}
        stroke={colors.text}
        strokeWidth={2.5}
        colors={colors}
      />
      <Rect x={200} y={46} width={86} height={78} rx={8} fill={colors.cardRaised} />
      <House x={243} y={110} scale={0.44} colors={colors} />
      <TextLines path="M233 35h20M204 141h76M204 155h50" colors={colors} />
      <Rect x={200} y={172} width={86} height={22} rx={8} fill={colors.accent} />
      <Path d="M236 183l5 5 9-9" stroke={colors.onAccent} strokeWidth={2.5} />
      <Path
        d="M124 62a11 11 0 0 1-1-22 15 15 0 0 1 29 1 10.5 10.5 0 0 1-1 21zM118 24l40 46"
        stroke={colors.textMuted}
        strokeWidth={2.5}
      />
    </>
  )
}

export function PinIllustration({ colors }) {
  return (
    <>
      <Ellipse
        cx={160}
        cy={196}
        rx={148}
        ry={36}
        fill={getTint(colors.accent)}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray="5 6"
      />
      <House x={160} y={204} colors={colors} />
      <Path d="M160 82c-17-19-26-31-26-44a26 26 0 0 1 52 0c0 13-9 25-26 44z" fill={colors.accent} />
      <Circle cx={160} cy={38} r={9} fill={colors.background} />
      <CheckMark x={222} y={132} colors={colors} />
    </>
  )
}

export function ApprovalsIllustration({ colors }) {
  return (
    <>
      <Panel x={30} y={16} width={260} height={208} colors={colors} />
      <Path d="M30 46h260" stroke={colors.border} strokeWidth={1.5} />
      <TextLines path="M48 31h.1M60 31h.1M116 31h88" colors={colors} />
      <Guides path="M104 58v110M216 58v110M56 162h208" colors={colors} />
      <House x={160} y={162} scale={0.8} colors={colors} />
      <Path d="M196 104V90a14 14 0 1 1 14 14z" fill={colors.accent} stroke={colors.card} strokeWidth={2.5} />
      <Path d="M204 90h.1M210 90h.1M216 90h.1" stroke={colors.onAccent} strokeWidth={3.5} />
      <Rect x={46} y={180} width={108} height={30} rx={9} fill={colors.cardRaised} />
      <Path d="M78 195h44" stroke={colors.textMuted} strokeWidth={5} />
      <Rect x={166} y={180} width={108} height={30} rx={9} fill={colors.accent} />
      <Path d="M212 195l6 6 11-12" stroke={colors.onAccent} strokeWidth={3} />
      <CheckMark x={286} y={22} colors={colors} />
    </>
  )
}

export function OverviewIllustration({ colors }) {
  return ['danger', 'warning', 'success'].map((tone, index) => (
    <G key={tone} transform={`translate(${20 + index * 10} ${14 + index * 74})`}>
      <Panel width={260} height={64} colors={colors} />
      <House x={38} y={51} scale={0.34} colors={colors} />
      <Path d={`M78 24h${92 - index * 14}`} stroke={colors.textMuted} strokeWidth={6} />
      <TextLines path="M78 41h52" colors={colors} />
      <Rect x={194} y={20} width={54} height={24} rx={12} fill={getTint(colors[tone])} />
      <Path d="M207 32h.1M218 32h17" stroke={colors[tone]} strokeWidth={6} />
    </G>
  ))
}
