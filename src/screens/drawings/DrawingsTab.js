export default function DrawingsTab() {
  return null
}
