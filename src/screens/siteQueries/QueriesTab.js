export default function QueriesTab() {
  return null
}
