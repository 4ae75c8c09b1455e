import Users from 'lucide-react-native/icons/users'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import AuthForm from '../../components/auth/AuthForm'
import { LANGUAGE_OPTIONS } from '../../components/auth/languageOptions'
import OnboardingHeader from '../../components/auth/OnboardingHeader'
import IconTile from '../../components/common/IconTile'
import Row from '../../components/common/Row'
import RowGroup from '../../components/common/RowGroup'
import ChoiceField from '../../components/forms/ChoiceField'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import CurrencyField from '../../components/studio/CurrencyField'
import { ROUTES } from '../../navigation/routeNames'
import { useOnboardingActions } from '../../queries/auth'
import { useAdapters } from '../../services/contexts'

export default function CreateStudioScreen({ navigation }) {
  const { t, i18n } = useTranslation()
  const { device } = useAdapters()
  const { createStudio } = useOnboardingActions()
  const form = useForm({
    defaultValues: { name: '', currency: device.getLocale().currency, language: i18n.language },
  })

  return (
    <AuthForm
      header={<OnboardingHeader />}
      title={t('onboarding.createTitle')}
      message={t('onboarding.createMessage')}
      footer={<SubmitButton form={form} label={t('onboarding.create')} onSubmit={createStudio} />}
    >
      <RowGroup>
        <Row
          leading={<IconTile icon={Users} tone="info" />}
          title={t('onboarding.invited')}
          subtitle={t('onboarding.invitedHint')}
          onPress={() => navigation.navigate(ROUTES.joinStudio)}
        />
      </RowGroup>
      <TextField
        control={form.control}
        name="name"
        label={t('onboarding.studioName')}
        hint={t('onboarding.studioNameHint')}
        isRequired
        autoCapitalize="words"
      />
      <CurrencyField control={form.control} />
      <ChoiceField
        control={form.control}
        name="language"
        label={t('onboarding.language')}
        hint={t('onboarding.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
    </AuthForm>
  )
}
