export default function FeesTab() {
  return null
}
