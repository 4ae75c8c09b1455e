export default function StagesTab() {
  return null
}
