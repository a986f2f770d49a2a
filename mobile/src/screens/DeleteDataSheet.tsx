import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { Text } from '../components/ui/Text';
import type { ScreenProps } from '../navigation/routes';
import { useDeleteAllData } from '../runtime/DeleteAllDataContext';

export function DeleteDataSheet({ navigation }: ScreenProps<'DeleteData'>) {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const footer = (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('settings.deleteAll.confirm')}
        onPress={deleteAllData}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Sheet title={t('settings.deleteAll.question')} footer={footer}>
      <Text>{t('settings.deleteAll.message')}</Text>
      <Text color="textSecondary">{t('settings.deleteAll.note')}</Text>
    </Sheet>
  );
}
