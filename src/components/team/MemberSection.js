import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import MemberRow from './MemberRow'

const compareOwnerFirst = (first, second) => Number(second.role === 'owner') - Number(first.role === 'owner')

export default function MemberSection({ title, members }) {
  if (members.length === 0) return null
  return (
    <Section title={title}>
      <RowGroup>
        {[...members].sort(compareOwnerFirst).map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
    </Section>
  )
}
