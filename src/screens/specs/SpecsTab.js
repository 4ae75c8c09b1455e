export default function SpecsTab() {
  return null
}
