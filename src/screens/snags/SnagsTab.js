export default function SnagsTab() {
  return null
}
