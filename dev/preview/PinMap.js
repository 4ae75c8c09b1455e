const METRES_PER_PIXEL = 1.25
const METRES_PER_DEGREE = 111_320
const DEFAULT_CENTER = { lat: 18.5204, lng: 73.8567 }
const BLOCKS_PATH =
  'M14 14h44v34H14zM66 14h40v52H66zM14 56h44v50H14zM66 74h40v32H66zM134 14h92v30h-92zM134 52h38v54h-38zM180 52h46v54h-46zM134 134h50v40h-50zM192 134h34v92h-34zM134 182h50v44h-50z'

/** A drawn street plan at a fixed scale, centred on `focus`. A tap moves the pin. */
export default function PinMap({ pin, focus, radiusM, label, theme: { colors }, onMove }) {
  const center = focus ?? DEFAULT_CENTER
  const latPerPixel = METRES_PER_PIXEL / METRES_PER_DEGREE
  const lngPerPixel = latPerPixel / Math.cos((center.lat * Math.PI) / 180)

  function movePin({ clientX, clientY, currentTarget }) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect()
    onMove?.({
      lat: center.lat - (clientY - top - height / 2) * latPerPixel,
      lng: center.lng + (clientX - left - width / 2) * lngPerPixel,
    })
  }

  return (
    <svg
      role="img"
      aria-label={label}
      width="100%"
      height="100%"
      style={{ position: 'absolute' }}
      onClick={movePin}
    >
      <pattern
        id="streets"
        width={240}
        height={240}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-14)"
      >
        <rect width={240} height={240} fill={colors.cardRaised} />
        <path d={BLOCKS_PATH} fill={colors.border} />
        <rect x={14} y={134} width={92} height={92} rx={10} fill={colors.success} opacity={0.14} />
        <path
          d="M0 0v240M120 0v240M240 0v240M0 0h240M0 120h240M0 240h240"
          stroke={colors.card}
          strokeWidth={14}
        />
      </pattern>
      <rect width="100%" height="100%" fill="url(#streets)" />
      {pin && (
        <svg x="50%" y="50%" overflow="visible">
          <g
            transform={`translate(${(pin.lng - center.lng) / lngPerPixel} ${(center.lat - pin.lat) / latPerPixel})`}
          >
            <circle
              r={radiusM / METRES_PER_PIXEL}
              fill={colors.accent}
              fillOpacity={0.15}
              stroke={colors.accent}
              strokeWidth={2}
            />
            <path d="M0 0C-6-10-15-18-15-28a15 15 0 0 1 30 0C15-18 6-10 0 0z" fill={colors.accent} />
            <circle cy={-28} r={5.5} fill={colors.onAccent} />
          </g>
        </svg>
      )}
    </svg>
  )
}
