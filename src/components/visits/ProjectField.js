import { useNavigation } from '@react-navigation/native'
import Building from 'lucide-react-native/icons/building'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import AppText from '../common/AppText'
import Card from '../common/Card'
import Row from '../common/Row'
import Thumbnail from '../photos/Thumbnail'
import ProjectSheet from './ProjectSheet'

/** The field `projectId`: one of `projects`. A draft's project may have been archived or deleted since. */
export default function ProjectField({ control, projects }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isOpen, setIsOpen] = useState(false)
  const findProject = (projectId) => projects.find(({ id }) => id === projectId)

  function validateProject(projectId) {
    const isAvailable = Boolean(findProject(projectId))
    setIsOpen(!isAvailable)
    return isAvailable
  }

  const { value, onChange } = useController({
    control,
    name: 'projectId',
    rules: { validate: validateProject },
  }).field
  const project = findProject(value)
  const isChangeable = projects.length > 1 || !project

  function chooseProject(projectId) {
    setIsOpen(false)
    onChange(projectId)
    // After process death the form is reopened with its route's parameters, which must select this draft.
    navigation.setParams({ projectId })
  }

  return (
    <>
      <Card isFlush onPress={isChangeable ? () => setIsOpen(true) : undefined}>
        <Row
          leading={<Thumbnail url={project?.coverThumbnailUrl} icon={Building} tone="accentText" />}
          title={project?.name ?? t('visits.chooseProject')}
          subtitle={project ? project.clientName : t('visits.projectUnavailable')}
          trailing={
            isChangeable && (
              <AppText variant="strong" color="accentText" maxFontSizeMultiplier={1.3}>
                {t('visits.changeProject')}
              </AppText>
            )
          }
        />
      </Card>
      {isOpen && (
        <ProjectSheet
          projects={projects}
          selectedId={value}
          onChoose={chooseProject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
