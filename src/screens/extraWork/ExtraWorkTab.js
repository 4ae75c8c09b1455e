export default function ExtraWorkTab() {
  return null
}
