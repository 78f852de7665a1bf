import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppearanceRow } from './AppearanceRow';
import { CalendarExportRow } from './CalendarExportRow';
import { ProCard, RestorePurchasesRow } from './ProStatus';
import { RestoreRows } from './restore/RestoreRows';
import { SettingsRow } from './SettingsRow';
import { AppScreen } from '../../components/AppScreen';
import { useJsonExport } from '../../components/useJsonExport';
import { useServices } from '../../services/ServicesContext';
import { useDocumentField } from '../../store/StoreProvider';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const { dailyReminder, planReminders } = useDocumentField('settings');
  const { isExporting, exportJson } = useJsonExport();

  return (
    <AppScreen header={<ScreenHeader title="Settings" />}>
      <ProCard />
      <SectionHeader title="Your way" />
      <RowGroup>
        <AppearanceRow />
        <SettingsRow
          title="Wheel settings"
          subtitle="Daily limit, colors, sound"
          icon="tune-variant"
          tileColor="sky"
          onPress={() => navigation.navigate('WheelSettings')}
        />
        <SettingsRow
          title="Days and streak"
          subtitle="Day start and rest days"
          icon="fire"
          tileColor="yellow"
          onPress={() => navigation.navigate('StreakSettings')}
        />
        <SettingsRow
          title="Reminders"
          subtitle={dailyReminder || planReminders ? 'On' : 'Off'}
          icon="bell-outline"
          tileColor="pink"
          onPress={() => navigation.navigate('Reminders')}
        />
      </RowGroup>
      <SectionHeader title="Your data" />
      <RowGroup>
        <SettingsRow
          title="Export JSON"
          subtitle="Everything, in one file"
          icon="export-variant"
          tileColor="mint"
          isDisabled={isExporting}
          onPress={exportJson}
        />
        <RestoreRows />
        <CalendarExportRow />
      </RowGroup>
      <SectionHeader title="More" />
      <RowGroup>
        <RestorePurchasesRow />
        <SettingsRow
          title="About"
          subtitle={`Version ${appVersion}`}
          icon="information-outline"
          tileColor="olive"
          onPress={() => navigation.navigate('About')}
        />
        <SettingsRow
          title="Delete all data"
          subtitle="This can’t be undone"
          titleColor="dangerText"
          icon="delete-outline"
          tileColor="pink"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </AppScreen>
  );
}
