export default function PinMap() {
  return null
}
