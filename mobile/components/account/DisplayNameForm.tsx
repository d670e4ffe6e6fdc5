import { displayNameSchema } from '@kikicho/domain';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/services';
import { goBack } from '@/services/navigation';
import { SingleFieldForm } from './SingleFieldForm';

export function DisplayNameForm({ initialName }: { initialName?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();

  async function saveName(displayName: string): Promise<void> {
    await account.updateAccount({ displayName });
    if (navigation.isFocused()) goBack();
  }

  return (
    <SingleFieldForm
      title={t('account.title')}
      heading={t('account.nameHeading')}
      explanation={t('account.nameExplanation')}
      field={{ label: t('account.displayName'), autoComplete: 'nickname' }}
      initialValue={initialName}
      schema={displayNameSchema}
      submitLabel={t('common.save')}
      onSubmit={saveName}
    />
  );
}
