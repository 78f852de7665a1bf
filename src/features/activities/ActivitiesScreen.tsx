import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ActivityList } from './ActivityList';
import { AppScreen } from '../../components/AppScreen';
import { StarterSetSheet } from '../../components/StarterSetSheet';
import { formatActivityCount } from '../../domain/format/quantities';
import { useDocumentField } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { TextButton } from '../../ui/controls/TextButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ActionSheet, type SheetAction } from '../../ui/overlay/ActionSheet';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export function ActivitiesScreen(): ReactNode {
  const navigation = useNavigation();
  const activities = useDocumentField('activities');
  const [openSheet, setOpenSheet] = useState<'menu' | 'starter-sets' | null>(null);
  const archivedCount = activities.filter((activity) => activity.archived).length;
  const isEmpty = archivedCount === activities.length;
  const openEditor = () => navigation.navigate('ActivityEditor');
  const closeSheet = () => setOpenSheet(null);

  const menuActions: SheetAction[] = [
    {
      label: 'Add several',
      description: 'Paste or type a list',
      icon: 'playlist-plus',
      onPress: () => navigation.navigate('AddSeveral'),
    },
    {
      label: 'Setups',
      description: 'Saved wheels and starter sets',
      icon: 'ferris-wheel',
      onPress: () => navigation.navigate('Setups'),
    },
    {
      label: 'Categories and tags',
      icon: 'tag-multiple-outline',
      onPress: () => navigation.navigate('CategoriesAndTags'),
    },
    {
      label: 'Archived',
      description: formatActivityCount(archivedCount),
      icon: 'archive-outline',
      onPress: () => navigation.navigate('ArchivedActivities'),
    },
  ];

  return (
    <AppScreen
      layout={isEmpty ? 'scroll' : 'fixed'}
      header={
        <ScreenHeader title="Activities">
          <IconButton label="More" icon="dots-horizontal" onPress={() => setOpenSheet('menu')} />
          <IconButton label="Add activity" icon="plus" variant="primary" onPress={openEditor} />
        </ScreenHeader>
      }
    >
      {isEmpty ? (
        <EmptyState
          title="Nothing to spin yet"
          description="Add the things you keep meaning to do. A name is enough."
        >
          <Button label="Add an activity" icon="plus" onPress={openEditor} />
          <TextButton label="Try a starter set" onPress={() => setOpenSheet('starter-sets')} />
        </EmptyState>
      ) : (
        <ActivityList />
      )}
      {openSheet === 'menu' && <ActionSheet title="Organize" actions={menuActions} onClose={closeSheet} />}
      {openSheet === 'starter-sets' && <StarterSetSheet onClose={closeSheet} />}
    </AppScreen>
  );
}
